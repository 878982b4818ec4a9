import { Alert } from 'react-native';

import type { ConfirmationRequest } from '../services';

export function confirmAction(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        {
          text: request.confirmLabel,
          style: request.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android's back button and a tap outside the dialog.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
