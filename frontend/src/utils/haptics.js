import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms a committed action with a light impact. */
export function triggerHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}
