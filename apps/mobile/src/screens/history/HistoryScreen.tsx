import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chartablePrompts, readChart } from '@/application/charts';
import type { Journal } from '@/application/journal';
import { IconButton } from '@/components/IconButton';
import { LoadFailure } from '@/components/LoadFailure';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { DateSheet } from '@/components/sheet/DateSheet';
import type { LocalDate } from '@/domain/days';
import { usePrompts } from '@/state/context';
import { useJournalQuery } from '@/state/useLoaded';
import { usePresent } from '@/state/usePresent';

import { Calendar } from './Calendar';
import { OverTime } from './chart/OverTime';

const MODES = ['overTime', 'days'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompts = usePrompts();
  const present = usePresent();
  const [chosenMode, setMode] = useState<(typeof MODES)[number] | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [goingToDate, setGoingToDate] = useState(false);
  const openDay = useCallback(
    (date: LocalDate) => navigation.navigate('Day', { date }),
    [navigation]
  );

  const load = useCallback(
    (journal: Journal) => {
      const chartable = chartablePrompts(prompts);
      const chosen = chartable.filter(({ id }) => id === chosenId);
      return readChart(journal, chosen.length > 0 ? chosen : chartable, present);
    },
    [prompts, chosenId, present]
  );
  const { data: chart, failure, retry } = useJournalQuery(load);
  const mode = chosenMode ?? (chart?.range || chosenId ? 'overTime' : 'days');

  function content(): ReactElement | null {
    if (chosenMode === 'days') return <Calendar onOpenDay={openDay} />;
    if (failure !== null) return <LoadFailure cause={failure} onRetry={retry} />;
    if (chart === undefined) return null;
    if (mode === 'days') return <Calendar onOpenDay={openDay} />;
    return <OverTime chart={chart} onChoose={setChosenId} onOpenDay={openDay} />;
  }

  return (
    <Screen
      fixed
      wide
      title={t('tabs.History')}
      actions={
        <>
          <IconButton
            icon="calendar-search"
            label={t('history.goToDate')}
            onPress={() => setGoingToDate(true)}
          />
          <IconButton
            icon="magnify"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }
    >
      {(chart !== undefined || failure !== null) && (
        <Segmented
          label={t('history.mode')}
          segments={MODES.map((value) => ({ value, label: t(`history.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {content()}
      {goingToDate && (
        <DateSheet
          title={t('history.goToDate')}
          date={present.today}
          latest={present.today}
          onChoose={openDay}
          onClosed={() => setGoingToDate(false)}
        />
      )}
    </Screen>
  );
}
