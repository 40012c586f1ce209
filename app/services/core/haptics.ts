import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
  playWarning(): void;
}

export const haptics: Haptics = {
  playTick: () => void impactAsync(ImpactFeedbackStyle.Medium),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
