import { createContext, useContext, type ComponentType } from 'react';
import type { BluetoothClient } from './ports/BluetoothClient';
import type { Calendar } from './ports/Calendar';
import type { CardInput } from './ports/CardInput';
import type { DateTimePickerProps } from './ports/DateTimePicker';
import type { Dialogs } from './ports/Dialogs';
import type { DocumentPicker } from './ports/DocumentPicker';
import type { FileSharer } from './ports/FileSharer';
import type { FileUploader } from './ports/FileUploader';
import type { IdentityProvider } from './ports/IdentityProvider';
import type { ImagePicker } from './ports/ImagePicker';
import type { KeyValueStorage } from './ports/KeyValueStorage';
import type { LocationProvider } from './ports/LocationProvider';
import type { NavigationChrome } from './ports/NavigationChrome';
import type { NetworkMonitor } from './ports/NetworkMonitor';
import type { PushClient } from './ports/PushClient';
import type { QuickActions } from './ports/QuickActions';

/** Everything the app takes from outside. An entry point builds it once. */
export interface AppDependencies {
  apiUrl: string;
  appVersion: string;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  identityProvider: IdentityProvider;
  navigationChrome: NavigationChrome;
  dialogs: Dialogs;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  calendar: Calendar;
  bluetoothClient: BluetoothClient;
  quickActions: QuickActions;
  cardInput: CardInput;
  locationProvider: LocationProvider;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  fileUploader: FileUploader;
  fileSharer: FileSharer;
  pushClient: PushClient;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}
