import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type HapticEffect = 'press' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  press: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  play(effect) {
    // A phone without a vibrator rejects; the action itself is unaffected.
    EFFECTS[effect]().catch(() => undefined);
  },
};
