import type { PushClient, PushPermission } from '@gym/mobile/src/ports/PushClient';
import type { FakeContext } from './devControl';

const PERMISSION_TITLE = 'Push permission';
const PERMISSIONS = { Allowed: 'granted', 'Not asked': 'requestable', Denied: 'denied' } satisfies Record<
  string,
  PushPermission
>;

/** Receives nothing: the development server writes each push to its log. */
export function createFakePushClient({ controls, dialogs }: FakeContext): PushClient {
  const permissionControl = controls.addControl(PERMISSION_TITLE, ['Allowed', 'Not asked', 'Denied']);

  return {
    getPermission: async () => PERMISSIONS[permissionControl.getValue()],

    async requestPermission() {
      if (permissionControl.getValue() === 'Not asked') {
        const isAllowed = await dialogs.confirm({
          title: 'Allow notifications?',
          message: 'Notifications may include alerts and sounds.',
          confirmTitle: 'Allow',
          cancelTitle: "Don't allow",
        });
        controls.setValue(PERMISSION_TITLE, isAllowed ? 'Allowed' : 'Denied');
      }
      return PERMISSIONS[permissionControl.getValue()];
    },

    getToken: () => Promise.resolve('ExponentPushToken[fake-device]'),
    subscribeToTaps: () => () => undefined,
    setBannerFilter: () => undefined,
    unregisterDevice: () => Promise.resolve(),
  };
}
