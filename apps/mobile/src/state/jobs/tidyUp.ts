import { expireEarlierVersions } from '@/application/earlierVersions';
import { recoverPhoto } from '@/application/photos';

import type { Services } from '../services';

/** At launch only, when no photo can be between its file and its record. */
export function tidyUp({ journal, ports, notices }: Services): Promise<void> {
  return expireEarlierVersions(journal, ports.photoFiles)
    .then(() => recoverPhoto(journal, ports))
    .catch(notices.fail);
}
