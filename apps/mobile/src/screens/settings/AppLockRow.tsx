import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, SwitchRow } from '@/components/Row';
import { useServices, useSetting } from '@/state/context';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { appLock, ports } = useServices();
  const enabled = useSetting('appLock');
  const row = { icon: 'lock-outline', label: t('lock.title') } as const;
  if (!ports.deviceLock.available) return <Row {...row} detail={t('lock.needsPhone')} />;
  return (
    <SwitchRow {...row} detail={t('lock.detail')} checked={enabled} onChange={appLock.setEnabled} />
  );
}
