import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapFeedback(): void {
  // A device that cannot vibrate still counts.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
