import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FoundDay } from '@/application/search';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LocalDate } from '@/domain/days';
import { snippetOf } from '@/domain/search';
import { usePrompts, useServices } from '@/state/context';
import { themedStyles } from '@/theme';

const MOST_SNIPPETS = 2;

type Props = FoundDay & { words: string[]; onOpen: (date: LocalDate) => void };

export const FoundDayCard = memo(function FoundDayCard({ date, texts, words, onOpen }: Props) {
  const { t } = useTranslation();
  const { format } = useServices();
  const prompts = usePrompts();
  const styles = useStyles();
  const title = format.date(date, 'full');
  const snippets = texts.slice(0, MOST_SNIPPETS).map(({ promptId, text }) => ({
    label: prompts.find(({ id }) => id === promptId)?.label,
    parts: snippetOf(text, words),
  }));
  const spoken = snippets.flatMap(({ label, parts }) => [
    label,
    parts.map(({ text }) => text).join(''),
  ]);

  return (
    <Touchable label={[title, ...spoken].join(', ')} onPress={() => onOpen(date)}>
      <Card>
        <Text variant="strong">{title}</Text>
        {snippets.map(({ label, parts }, index) => (
          <View key={index}>
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text>
              {parts.map(({ text, matches }, place) =>
                matches ? (
                  <Text key={place} tone="accent" style={styles.match}>
                    {text}
                  </Text>
                ) : (
                  text
                )
              )}
            </Text>
          </View>
        ))}
        {texts.length > MOST_SNIPPETS && (
          <Text variant="caption" tone="muted">
            {t('search.moreMatches', { count: texts.length - MOST_SNIPPETS })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  match: { fontWeight: '600', backgroundColor: colors.accentWash },
}));
