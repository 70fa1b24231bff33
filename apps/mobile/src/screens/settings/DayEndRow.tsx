import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { ChoiceSheet } from '@/components/sheet/ChoiceSheet';
import { LATEST_DAY_END } from '@/domain/days';
import { timeFromMinutes } from '@/domain/promptTypes/time';
import { useServices, useSetting } from '@/state/context';

export function DayEndRow(): ReactElement {
  const { t } = useTranslation();
  const { settings, format } = useServices();
  const dayEndsAt = useSetting('dayEndsAt');
  const [choosing, setChoosing] = useState(false);
  const name = (hour: number): string =>
    hour === 0 ? t('settings.midnight') : format.time(timeFromMinutes(hour * 60));
  return (
    <>
      <Row
        opens
        icon="weather-night"
        label={t('settings.dayEndsAt')}
        detail={name(dayEndsAt)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={t('settings.dayEndsAt')}
          choices={Array.from({ length: LATEST_DAY_END + 1 }, (_, hour) => ({
            value: hour,
            label: name(hour),
          }))}
          value={dayEndsAt}
          onChoose={(hour) => settings.change({ dayEndsAt: hour })}
          onClosed={() => setChoosing(false)}
        />
      )}
    </>
  );
}
