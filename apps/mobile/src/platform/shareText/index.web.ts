import type { ShareText } from './types';

export const shareText: ShareText = async (text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: unknown) => {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) throw error;
  });
  return 'offered';
};
