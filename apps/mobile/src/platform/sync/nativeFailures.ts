import { causeOf } from '@/domain/causes';

import { CloudError, type CloudTrouble } from './cloudError';

/** By the codes with which the local native modules reject. */
const TROUBLES: Record<string, CloudTrouble> = {
  ERR_CLOUD_UNREACHABLE: 'unreachable',
  ERR_CLOUD_FULL: 'full',
  ERR_ICLOUD_OFF: 'iCloudOff',
};

/** Made for `.catch(throwCloudError)` on a call of a native module. */
export function throwCloudError(error: { code?: string }): never {
  const trouble = TROUBLES[error.code ?? ''];
  throw trouble ? new CloudError(trouble) : new CloudError('denied', causeOf(error));
}
