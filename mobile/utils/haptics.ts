import * as Haptics from 'expo-haptics';

// Not every device can vibrate, and nothing depends on it.
const ignore = (): void => {};

export const haptics = {
  tap(): void {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
  },
  success(): void {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
      ignore
    );
  },
  error(): void {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(
      ignore
    );
  },
};
