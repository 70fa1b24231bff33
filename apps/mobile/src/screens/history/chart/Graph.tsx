import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WrappingRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { averageLine, byDay, goalOf, gridValues, type ChartRange } from '@/domain/chart';
import { dateOfDay } from '@/domain/days';
import type { Prompt } from '@/domain/records';
import type { Series } from '@/domain/series';
import { useServices } from '@/state/context';
import { SPACE, themedStyles } from '@/theme';

import { Plot } from './Plot';
import { gridText, valueText } from './words';

type Props = {
  prompt: Prompt;
  series: Series;
  /** The part of `series` that is in range, with at least one value. */
  shown: Series;
  range: ChartRange;
  /** Today's day number. */
  last: number;
};

/** The latest value, or the one under the finger, above the plot and its legend. */
export function Graph({ prompt, series, shown, range, last }: Props): ReactElement {
  const { t } = useTranslation();
  const { format } = useServices();
  const styles = useStyles();
  const [pointedAt, setPointedAt] = useState(Infinity);
  const first = last - range.days + 1;
  const count = shown.days.length;
  const goal = goalOf(prompt);
  const daily = useMemo(() => byDay(shown, first, last), [shown, first, last]);
  const average = useMemo(() => averageLine(series, range, last), [series, range, last]);
  const span = average && range.averagedOver;
  const drawn = [...shown.values, ...(average ?? []).filter((value) => value !== null)];

  const distance = (day: number): number => Math.abs(day - Math.min(pointedAt, last));
  const marked = shown.days.reduce((best, day) => (distance(day) < distance(best) ? day : best));
  const dateStyle = range.name === 'year' ? 'withYear' : 'monthDay';

  return (
    <>
      <WrappingRow style={styles.readout}>
        <Text variant="figure" style={styles.words}>
          {valueText(prompt, daily[marked - first]!, format)}
        </Text>
        <Text tone="muted" style={styles.words}>
          {format.date(dateOfDay(marked), range.name === 'year' ? 'withYear' : 'brief')}
        </Text>
      </WrappingRow>
      <Plot
        label={t('chart.picture', { label: prompt.label, count, days: range.days })}
        daily={daily}
        average={average}
        goal={goal}
        grid={gridValues(prompt, drawn).map((value) => ({
          value,
          text: gridText(prompt, value, format),
        }))}
        dates={[first, Math.round((first + last) / 2), last].map((day) =>
          format.date(dateOfDay(day), dateStyle)
        )}
        marked={marked - first}
        onPoint={(place) => setPointedAt(first + place)}
      />
      {(span !== null || goal !== null) && (
        <WrappingRow style={styles.legend}>
          {span !== null && (
            <View style={styles.key}>
              <View style={styles.averageSample} />
              <Text variant="caption" tone="muted" style={styles.words}>
                {t('chart.movingAverage', { count: span })}
              </Text>
            </View>
          )}
          {goal !== null && (
            <View style={styles.key}>
              <View style={styles.goalSample} />
              <Text variant="caption" tone="muted" style={styles.words}>
                {t('fields.goal', { goal: valueText(prompt, goal, format) })}
              </Text>
            </View>
          )}
        </WrappingRow>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  readout: { alignItems: 'baseline', rowGap: 0 },
  words: { flexShrink: 1, maxWidth: '100%' },
  legend: { columnGap: SPACE.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  averageSample: { width: SPACE.lg, borderTopWidth: 2, borderColor: colors.accent },
  goalSample: {
    width: SPACE.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
