import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { ChoiceSheet } from '@/components/sheet/ChoiceSheet';
import type { ThemeChoice } from '@/domain/settings';
import { useServices, useSetting } from '@/state/context';

const THEMES: ThemeChoice[] = ['system', 'light', 'dark'];

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const chosen = useSetting('theme');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        opens
        icon="theme-light-dark"
        label={t('settings.theme')}
        detail={t(`settings.themes.${chosen}`)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={t('settings.theme')}
          choices={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={chosen}
          onChoose={(theme) => settings.change({ theme })}
          onClosed={() => setChoosing(false)}
        />
      )}
    </>
  );
}
