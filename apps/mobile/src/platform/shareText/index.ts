import { Share } from 'react-native';

import { errand } from '../errands';
import type { ShareText } from './types';

export const shareText: ShareText = async (message) => {
  await errand(Share.share({ message }));
  return 'offered';
};
