import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A device that cannot vibrate simply stays still. */
export const tapFeedback = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
