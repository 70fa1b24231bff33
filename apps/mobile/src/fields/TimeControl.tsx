import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { WrappingRow } from '@/components/Chip';
import { TimeField } from '@/components/timeField/TimeField';
import { timeOfDay } from '@/domain/days';
import { useServices } from '@/state/context';

import { SleepDuration } from './SleepDuration';
import type { ControlProps } from './types';

export function TimeControl(props: ControlProps<string>): ReactElement {
  const { prompt, answer } = props;
  const { t } = useTranslation();
  const { clock } = useServices().ports;
  if (prompt.healthSource === 'sleepHours') return <SleepDuration {...props} />;
  return (
    <WrappingRow style={{ justifyContent: 'space-between' }}>
      <TimeField
        label={prompt.label}
        value={answer.value}
        onChange={(time) => answer.change(time)}
        onFinish={answer.finish}
      />
      <Button
        look="tonal"
        icon="clock-outline"
        label={t('fields.now')}
        onPress={() => answer.choose(timeOfDay(clock.now()))}
      />
    </WrappingRow>
  );
}
