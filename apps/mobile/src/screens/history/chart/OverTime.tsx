import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Chart } from '@/application/charts';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { Segmented } from '@/components/Segmented';
import { between, CHART_RANGES, type ChartRange } from '@/domain/chart';
import { dayNumber, type LocalDate } from '@/domain/days';
import { useToday } from '@/state/context';
import { SPACE } from '@/theme';

import { Figures } from './Figures';
import { Graph } from './Graph';
import { PromptPicker } from './PromptPicker';
import { ValueList } from './ValueList';

type Actions = { onChoose: (promptId: string) => void; onOpenDay: (date: LocalDate) => void };

function Trend({ chart, onChoose, onOpenDay }: Actions & { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const { prompt, series } = chart;
  const [chosenRange, setRange] = useState<ChartRange | null>(null);
  const range = chosenRange ?? chart.range ?? CHART_RANGES[0];
  const last = dayNumber(useToday());
  const shown = useMemo(() => between(series, last - range.days + 1, last), [series, range, last]);
  const hasValues = shown.days.length > 0;
  // Whatever was picked or unfolded in one chart means nothing in the next.
  const key = prompt.id + range.name;

  return (
    <Columns>
      <>
        <Card>
          <PromptPicker prompt={prompt} onChoose={onChoose} />
          {hasValues ? (
            <Graph key={key} {...{ prompt, series, shown, range, last }} />
          ) : (
            <EmptyState icon="chart-line" title={t('chart.noValues', { count: range.days })} />
          )}
        </Card>
        <Segmented
          label={t('chart.range')}
          segments={CHART_RANGES.map((value) => ({
            value,
            label: t(`chart.ranges.${value.name}`),
          }))}
          value={range}
          onChange={setRange}
        />
        {hasValues && <Figures prompt={prompt} values={shown.values} />}
      </>
      {hasValues && <ValueList key={key} prompt={prompt} series={shown} onOpenDay={onOpenDay} />}
    </Columns>
  );
}

export function OverTime({ chart, ...actions }: Actions & { chart: Chart | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {chart ? (
        <Trend chart={chart} {...actions} />
      ) : (
        <EmptyState
          icon="chart-line"
          title={t('chart.nothingToChart')}
          hint={t('chart.nothingToChartHint')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACE.lg } });
