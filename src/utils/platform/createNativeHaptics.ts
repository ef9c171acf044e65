import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticCue, Haptics } from './services';

const FEEDBACK_TYPE_BY_CUE: Record<HapticCue, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  error: HapticFeedbackTypes.notificationError,
  limit: HapticFeedbackTypes.notificationWarning,
};

export function createNativeHaptics(): Haptics {
  return { playCue: (cue) => trigger(FEEDBACK_TYPE_BY_CUE[cue]) };
}
