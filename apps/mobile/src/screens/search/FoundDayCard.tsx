import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FoundDay } from '@/application/search';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LocalDate } from '@/domain/days';
import { usePrompts, useServices } from '@/state/context';
import { themedStyles } from '@/theme';

type Props = FoundDay & { onOpen: (date: LocalDate) => void };

export const FoundDayCard = memo(function FoundDayCard({ date, snippets, others, onOpen }: Props) {
  const { t } = useTranslation();
  const { format } = useServices();
  const prompts = usePrompts();
  const styles = useStyles();
  const title = format.date(date, 'full');
  const labelled = snippets.map(({ promptId, parts }) => ({
    label: prompts.find(({ id }) => id === promptId)?.label,
    parts,
  }));
  const spoken = labelled.flatMap(({ label, parts }) => [
    label,
    parts.map(({ text }) => text).join(''),
  ]);

  return (
    <Touchable label={[title, ...spoken].join(', ')} onPress={() => onOpen(date)}>
      <Card>
        <Text variant="strong">{title}</Text>
        {labelled.map(({ label, parts }, index) => (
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
        {others > 0 && (
          <Text variant="caption" tone="muted">
            {t('search.moreMatches', { count: others })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  match: { fontWeight: '600', backgroundColor: colors.accentWash },
}));
