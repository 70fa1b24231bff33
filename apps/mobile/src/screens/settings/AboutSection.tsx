import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';

import { ShareAppRow } from './ShareAppRow';
import { SignOutRow } from './SignOutRow';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <Card rows>
        <ShareAppRow />
        <SignOutRow />
      </Card>
    </Section>
  );
}
