import { pushDataSchema, workflowSchema, type Workflow } from '@gym/contract/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushClient, PushPermission } from '../ports/PushClient';

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

const CHANNELS: Record<Workflow, Notifications.NotificationChannelInput> = {
  'class-reminder': { name: 'Class reminders', importance: HIGH },
  'waitlist-promoted': { name: 'Waitlist spots', importance: HIGH },
  'schedule-change': { name: 'Timetable changes', importance: HIGH },
  'new-message': { name: 'Messages', importance: HIGH },
  'new-class': { name: 'New classes', importance: DEFAULT },
  promotion: { name: 'Promotions', importance: DEFAULT },
  'membership-expiry': { name: 'Membership', importance: DEFAULT },
  'order-update': { name: 'Orders', importance: DEFAULT },
  'account-update': { name: 'Account', importance: DEFAULT },
};

/** Android needs the channels before it asks for permission or shows a push. Creating one again changes nothing. */
async function createChannels(): Promise<void> {
  if (Platform.OS === 'android') {
    await Promise.all(
      workflowSchema.options.map((workflow) => Notifications.setNotificationChannelAsync(workflow, CHANNELS[workflow])),
    );
  }
}

export const expoPushClient: PushClient = {
  async getPermission(): Promise<PushPermission> {
    // Android 13 reports the status `denied` before the first request, so canAskAgain decides.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'requestable' : 'denied';
  },

  async requestPermission() {
    await createChannels();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async getToken() {
    await createChannels();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const data = pushDataSchema.safeParse(response?.notification.request.content.data).data;
      if (data) {
        // Otherwise the next subscriber would open the same push again.
        Notifications.clearLastNotificationResponse();
        onTap(data);
      }
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  setBannerFilter(shouldShowBanner) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const data = pushDataSchema.safeParse(request.content.data).data;
        const isShown = !data || shouldShowBanner(data);
        return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
      },
    });
  },

  async unregisterDevice() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.unregisterForNotificationsAsync();
  },
};
