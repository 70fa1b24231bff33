import { requireNativeModule } from 'expo';

type PrivacyShield = {
  /** iOS only: Android backs nothing up. */
  excludeFromBackups: (folderUri: string) => void;
  setShielded: (shielded: boolean) => Promise<void>;
  uncover: () => Promise<void>;
};

export function privacyShield(): PrivacyShield {
  return requireNativeModule<PrivacyShield>('PrivacyShield');
}
