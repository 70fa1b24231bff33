import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SESSIONS, type Session } from '@/domain/days';

import { Segmented } from './Segmented';
import { SESSION_ICONS } from './sessionIcons';

type Props = { session: Session; onChange: (session: Session) => void };

export function SessionSwitch({ session, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const segments = SESSIONS.map((value) => ({
    value,
    label: t(`sessions.${value}`),
    icon: SESSION_ICONS[value],
  }));
  return (
    <Segmented label={t('today.session')} segments={segments} value={session} onChange={onChange} />
  );
}
