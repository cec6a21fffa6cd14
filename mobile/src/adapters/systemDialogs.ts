import { Alert } from 'react-native';
import type { Dialogs } from '../ports/Dialogs';

export const systemDialogs: Dialogs = {
  confirm: ({ title, message, confirmTitle, cancelTitle, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelTitle, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmTitle, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
