import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

import type { SigningIn } from './useSignIn';

export function SignInButton({ start, busy }: SigningIn): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('signIn.google')} onPress={start} disabled={busy} />;
}
