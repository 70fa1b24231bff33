import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's index would bring its eight other kinds of chart along.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { SIZE, SPACE, useColors } from '@/theme';

/** Room around the plot, so that a point on its edge is drawn whole. */
export const MARGIN = SPACE.sm;

/** Heights from 0 to 1, one for each day, with null for a gap. */
export type Heights = (number | null)[];

type Props = { width: number; daily: Heights; average: Heights | null };

/** Beyond this many days, dots would run into each other. */
const MOST_DOTS = 90;

/** The library's line chart without its axes, fitted so that 0 and 1 lie on the plot's edges. */
export const Lines = memo(function Lines({ width, daily, average }: Props) {
  const { accent, accentFaint } = useColors();
  const color = average ? accentFaint : accent;
  const dotted = !average && daily.filter((height) => height !== null).length <= MOST_DOTS;
  // A value between two gaps has no line, so it always gets a dot.
  const isAlone = (day: number): boolean => (daily[day - 1] ?? daily[day + 1] ?? null) === null;
  return (
    <View style={styles.frame}>
      <LineChart
        // It does not draw its paths again for a new size.
        key={width}
        data={daily.map((height, day) => ({
          value: height ?? undefined,
          hideDataPoint: !dotted && !isAlone(day),
        }))}
        data2={average?.map((height) => ({ value: height ?? undefined }))}
        interpolateMissingValues={false}
        maxValue={1}
        width={width}
        height={SIZE.chart}
        spacing={(width - 2 * MARGIN) / (daily.length - 1)}
        initialSpacing={MARGIN}
        endSpacing={MARGIN}
        yAxisExtraHeight={MARGIN}
        overflowBottom={MARGIN}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        color1={color}
        thickness1={average ? 1 : 2}
        dataPointsColor1={color}
        dataPointsRadius1={average ? 1.5 : 3}
        color2={accent}
        thickness2={2.5}
        hideDataPoints2
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The library draws one point above the room that it is given.
  frame: { position: 'absolute', top: 1 - MARGIN, start: 0, end: 0, pointerEvents: 'none' },
});
