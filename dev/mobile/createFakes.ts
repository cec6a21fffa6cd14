import type { AppDependencies } from '@gym/mobile/src/dependencies';
import type { ComponentType } from 'react';
import { createOverlay } from './createOverlay';
import type { DevControls } from './devControl';
import { createFakeBluetoothClient } from './fakeBluetoothClient';
import { createFakeCardInput } from './fakeCardInput';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileSharer } from './fakeFileSharer';
import { createFakeFileUploader } from './fakeFileUploader';
import { createFakeIdentityProvider } from './fakeIdentityProvider';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakePushClient } from './fakePushClient';
import { createFakeQuickActions } from './fakeQuickActions';
import { createOverlayDialogs } from './overlayDialogs';
import { TextDateTimePicker } from './TextDateTimePicker';

type Fakes = Omit<AppDependencies, 'storage' | 'secureStorage' | 'navigationChrome'>;

/** A fake for every port that needs a device or an external service. `OverlayHost` shows their dialogs. */
export function createFakes(apiUrl: string, controls: DevControls): { fakes: Fakes; OverlayHost: ComponentType } {
  const overlay = createOverlay();
  const dialogs = createOverlayDialogs(overlay);
  const context = { apiUrl, controls, dialogs };
  const networkControl = controls.addControl('Network', ['Online', 'Offline']);

  const fakes: Fakes = {
    apiUrl,
    appVersion: '1.0.0',
    dialogs,
    DateTimePicker: TextDateTimePicker,
    network: { isOnline: () => networkControl.getValue() === 'Online', subscribe: networkControl.subscribe },
    identityProvider: createFakeIdentityProvider(overlay),
    calendar: {
      async openEventEditor({ title, location, startDate }) {
        await dialogs.confirm({
          title: `New event: ${title}`,
          message: `${startDate.toISOString()}\n${location}`,
          confirmTitle: 'Add',
          cancelTitle: 'Discard',
        });
      },
    },
    bluetoothClient: createFakeBluetoothClient(context),
    quickActions: createFakeQuickActions(context),
    cardInput: createFakeCardInput(context),
    locationProvider: createFakeLocationProvider(context),
    imagePicker: createFakeImagePicker(context),
    documentPicker: createFakeDocumentPicker(context),
    fileUploader: createFakeFileUploader(context),
    fileSharer: createFakeFileSharer(context),
    pushClient: createFakePushClient(context),
  };
  return { fakes, OverlayHost: overlay.Host };
}
