import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Insights } from '@/application/insights';
import { Card } from '@/components/Card';
import { WrappingRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { addDays } from '@/domain/days';
import type { DayMark } from '@/domain/habits';
import { distinctLabel } from '@/i18n/promptNames';
import { usePrompts, useServices, useToday } from '@/state/context';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

const WEEK = 7;

function LastWeek({ marks }: { marks: DayMark[] }): ReactElement {
  const { format } = useServices();
  const today = useToday();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.week}>
      {marks.slice(-WEEK).map((mark, index) => (
        <View key={index} style={styles.weekday}>
          <View
            style={[styles.dot, mark === 'done' && styles.done, mark === 'open' && styles.open]}
          >
            {mark === 'done' && <Icon name="check" tone="onAccent" size={SIZE.smallIcon} />}
          </View>
          <Text variant="caption" tone="muted">
            {format.date(addDays(today, index + 1 - WEEK), 'narrowWeekday')}
          </Text>
        </View>
      ))}
    </View>
  );
}

type StreakProps = { label: string; streak: number; daily: boolean };

function Streak({ label, streak, daily }: StreakProps): ReactElement {
  const { t } = useTranslation();
  const { format } = useServices();
  const styles = useStyles();
  return (
    <>
      <View style={styles.name}>
        <Text variant="strong" tone="muted" style={styles.label}>
          {label}
        </Text>
        <Icon name="fire" tone={streak > 0 ? 'accent' : 'outline'} />
      </View>
      <WrappingRow accessible style={styles.count}>
        <Text variant="figure">{format.number(streak, null)}</Text>
        <Text variant="caption" tone="muted" style={styles.unit}>
          {t(daily ? 'insights.days' : 'insights.times', { count: streak })}
        </Text>
      </WrappingRow>
    </>
  );
}

export function StreakCards({ journal, tasks }: Insights): ReactElement {
  const { t } = useTranslation();
  const prompts = usePrompts();
  const styles = useStyles();
  return (
    <Section title={t('insights.streaks')}>
      <Card label={t('insights.streakOf', { label: t('insights.journal') })}>
        <Streak daily label={t('insights.journal')} streak={journal.streak} />
        <LastWeek marks={journal.marks} />
      </Card>
      {tasks.length > 0 && (
        <View style={styles.tasks}>
          {tasks.map(({ prompt, streak }) => {
            const label = distinctLabel(prompt, prompts);
            return (
              <Card key={prompt.id} label={t('insights.streakOf', { label })} style={styles.task}>
                <Streak label={label} streak={streak} daily={prompt.repeat?.kind === 'daily'} />
              </Card>
            );
          })}
        </View>
      )}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  name: { flexDirection: 'row', gap: SPACE.xs },
  label: { flex: 1 },
  count: { alignItems: 'baseline', rowGap: 0 },
  unit: { maxWidth: '100%' },
  tasks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  task: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', justifyContent: 'space-between' },
  week: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACE.xs },
  weekday: { alignItems: 'center', gap: SPACE.xs },
  dot: {
    width: SPACE.xxl,
    height: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  done: { backgroundColor: colors.accent },
  open: { backgroundColor: 'transparent', borderWidth: 2, borderColor: colors.accent },
}));
