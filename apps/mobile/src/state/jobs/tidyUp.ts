import { expireEarlierVersions } from '@/application/earlierVersions';
import { recoverPhoto } from '@/application/photos';

import type { Job } from './job';

/** At launch only, when no photo can be between its file and its record. */
export const tidyUp: Job = ({ journal, ports, notices }) => {
  expireEarlierVersions(journal, ports.photoFiles)
    .then(() => recoverPhoto(journal, ports))
    .catch(notices.fail);
  return () => {};
};
