import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Journal } from '@/application/journal';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailure } from '@/components/LoadFailure';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { LocalDate } from '@/domain/days';
import { useJournalQuery } from '@/state/useLoaded';
import { SPACE } from '@/theme';

import type { StackScreenProps } from '../routes';
import { FoundDayCard } from './FoundDayCard';

const DAYS_AT_ONCE = 20;
const LONGEST_QUERY = 200;

export function SearchScreen({ navigation }: StackScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [{ query, limit }, setAsked] = useState({ query: '', limit: DAYS_AT_ONCE });
  const load = useCallback(
    // A background job shares this code. Imported plainly, it would join the start-up bundle.
    async (journal: Journal) =>
      (await import('@/application/search')).search(journal, query, limit),
    [query, limit]
  );
  const { data: findings, failure, retry } = useJournalQuery(load);
  const { words = [], days = [], hasMore = false } = findings ?? {};
  const openDay = useCallback(
    (date: LocalDate) => navigation.navigate('Day', { date }),
    [navigation]
  );

  function withoutResults(): ReactElement {
    if (failure !== null) return <LoadFailure cause={failure} onRetry={retry} />;
    if (!findings && query !== '') {
      return <EmptyState icon="magnify" title={t('search.searching')} />;
    }
    const state = words.length > 0 ? 'nothingFound' : 'invitation';
    return (
      <EmptyState icon="magnify" title={t(`search.${state}`)} hint={t(`search.${state}Hint`)} />
    );
  }

  return (
    <Screen fixed title={t('search.title')} onBack={navigation.goBack}>
      <TextField
        autoFocus
        role="searchbox"
        label={t('search.title')}
        placeholder={t('search.placeholder')}
        value={query}
        onChangeText={(text) => setAsked({ query: text, limit: DAYS_AT_ONCE })}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      <FlatList
        // New words start at the top.
        key={words.join()}
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <FoundDayCard {...item} onOpen={openDay} />}
        ListHeaderComponent={
          days.length > 0 ? (
            <Text role="status" variant="caption" tone="muted">
              {t(hasMore ? 'search.foundMore' : 'search.found', { count: days.length })}
            </Text>
          ) : null
        }
        ListEmptyComponent={withoutResults()}
        initialNumToRender={6}
        windowSize={7}
        onEndReached={() => hasMore && setAsked({ query, limit: days.length * 2 })}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: SPACE.lg + bottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
