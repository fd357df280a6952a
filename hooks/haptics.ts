import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playAnswerHaptic(isCorrect: boolean): void {
  void notificationAsync(
    isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}
