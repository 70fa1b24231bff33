import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { goalOf, isYesOrNo } from '@/domain/chart';
import type { Prompt } from '@/domain/records';
import { mean } from '@/domain/series';
import { useServices } from '@/state/context';
import { SPACE } from '@/theme';

import { averageText, valueText } from './words';

/** The range summed up. */
export function Figures({ prompt, values }: { prompt: Prompt; values: number[] }): ReactElement {
  const { t } = useTranslation();
  const { format } = useServices();
  const goal = goalOf(prompt);
  const text = (value: number): string => valueText(prompt, value, format);
  const share = (test: (value: number) => boolean): string =>
    t('chart.share', { part: values.filter(test).length, count: values.length });

  const figures: [name: string, figure: string][] = isYesOrNo(prompt)
    ? [
        [text(1), share((value) => value === 1)],
        [t('chart.rate'), averageText(prompt, mean(values), format)],
      ]
    : [
        [t('chart.average'), averageText(prompt, mean(values), format)],
        [t('chart.lowest'), text(Math.min(...values))],
        [t('chart.highest'), text(Math.max(...values))],
      ];
  if (goal !== null) figures.push([t('chart.goalMet'), share((value) => value >= goal)]);

  return (
    <Card style={styles.figures}>
      {figures.map(([name, figure]) => (
        <View key={name} accessible style={[styles.figure, goal !== null && styles.half]}>
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <Text variant="heading">{figure}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
  half: { flexBasis: '45%' },
});
