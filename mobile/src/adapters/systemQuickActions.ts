import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { QuickActions } from '../ports/QuickActions';

const DOOR_ACTION = { id: 'open-door', title: 'Open door', icon: Platform.select({ ios: 'symbol:lock.open' }) };

let isLaunchActionPending = initial?.id === DOOR_ACTION.id;

export const systemQuickActions: QuickActions = {
  offerDoorAction(onSelect) {
    void setItems([DOOR_ACTION]);
    const subscription = addListener((action) => {
      if (action.id === DOOR_ACTION.id) {
        onSelect();
      }
    });
    if (isLaunchActionPending) {
      isLaunchActionPending = false;
      onSelect();
    }

    // The item stays, because Android also unmounts the app when it destroys its activity.
    return () => subscription.remove();
  },
};
