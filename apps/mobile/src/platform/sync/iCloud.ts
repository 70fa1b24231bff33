import { requireNativeModule } from 'expo';

import { throwCloudError } from './nativeFailures';
import type { CloudFolder } from './types';

export function iCloudFolder(): CloudFolder {
  const native = requireNativeModule<CloudFolder>('ICloudFolder');
  return {
    connect: () => native.connect().catch(throwCloudError),
    list: (shelf) => native.list(shelf).catch(throwCloudError),
    read: (shelf, name) => native.read(shelf, name).catch(throwCloudError),
    write: (shelf, name, bytes) => native.write(shelf, name, bytes).catch(throwCloudError),
    remove: (shelf, name) => native.remove(shelf, name).catch(throwCloudError),
  };
}
