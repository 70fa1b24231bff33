import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Journal } from '@/application/journal';
import { writtenDays } from '@/application/streaks';
import { Button } from '@/components/Button';
import { WrappingRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailure } from '@/components/LoadFailure';
import { MonthGrid } from '@/components/MonthGrid';
import { Text } from '@/components/Text';
import { writtenMonths, type WrittenMonth } from '@/domain/calendar';
import type { LocalDate } from '@/domain/days';
import { useServices, useToday } from '@/state/context';
import { useJournalQuery } from '@/state/useLoaded';
import { SPACE, useIsWide } from '@/theme';

/** Written days are read this many at a time, as the calendar is scrolled. */
const DAYS_AT_ONCE = 400;

type Props = { onOpenDay: (date: LocalDate) => void };

const Month = memo(function Month({ first, written, onOpenDay }: WrittenMonth & Props) {
  const { t } = useTranslation();
  const { format } = useServices();
  const today = useToday();
  return (
    <View style={styles.month}>
      <WrappingRow style={styles.heading}>
        <Text variant="heading" level={2}>
          {format.date(first, 'month')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('history.daysWritten', { count: written.size })}
        </Text>
      </WrappingRow>
      <MonthGrid
        month={first}
        written={written}
        canChoose={(date) => date <= today || written.has(date)}
        onChoose={onOpenDay}
      />
    </View>
  );
});

function NothingWritten(): ReactElement {
  const { t } = useTranslation();
  const { view } = useServices();
  const navigation = useNavigation();
  function write(): void {
    view.backToToday();
    navigation.navigate('Tabs', { screen: 'Today' });
  }
  return (
    <EmptyState icon="book-open-page-variant-outline" title={t('history.empty')}>
      <Button look="tonal" label={t('history.write')} onPress={write} />
    </EmptyState>
  );
}

export function Calendar({ onOpenDay }: Props): ReactElement | null {
  const today = useToday();
  const columns = useIsWide() ? 2 : 1;
  const [limit, setLimit] = useState(DAYS_AT_ONCE);
  const load = useCallback(
    async (journal: Journal) => {
      const dates = await writtenDays(journal, limit);
      return { dates, hasMore: dates.size === limit };
    },
    [limit]
  );
  const { data, failure, retry } = useJournalQuery(load);
  const months = useMemo(
    () => data && writtenMonths(data.dates, today, data.hasMore),
    [data, today]
  );

  if (failure !== null) return <LoadFailure cause={failure} onRetry={retry} />;
  if (!data || !months) return null;
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={data.dates.size > 0 ? months : []}
      keyExtractor={({ first }) => first}
      renderItem={({ item }) => (
        <View style={columns > 1 ? styles.half : styles.whole}>
          <Month {...item} onOpenDay={onOpenDay} />
        </View>
      )}
      ListEmptyComponent={NothingWritten}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={7}
      onEndReached={() => data.hasMore && setLimit(data.dates.size + DAYS_AT_ONCE)}
      onEndReachedThreshold={3}
    />
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { width: '50%', paddingHorizontal: SPACE.xl },
  month: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  heading: { justifyContent: 'space-between', alignItems: 'baseline', paddingHorizontal: SPACE.xs },
});
