import * as Haptics from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playOutcomeHaptic(outcome: keyof typeof FEEDBACK_TYPES): void {
  void Haptics.notificationAsync(FEEDBACK_TYPES[outcome]);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}
