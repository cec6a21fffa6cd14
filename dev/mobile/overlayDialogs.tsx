import type { Dialogs } from '@gym/mobile/src/ports/Dialogs';
import { Button } from '@gym/mobile/src/ui/Button';
import { Text } from '@gym/mobile/src/ui/Text';
import { spacing } from '@gym/mobile/src/ui/tokens';
import type { Overlay } from './createOverlay';

export function createOverlayDialogs(overlay: Overlay): Dialogs {
  return {
    confirm: ({ title, message, confirmTitle, cancelTitle, isDestructive }) =>
      overlay.show<boolean>((close) => (
        <>
          <Text variant="name" role="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={{ marginBottom: spacing.sm }}>
            {message}
          </Text>
          <Button title={confirmTitle} variant={isDestructive ? 'danger' : 'primary'} onPress={() => close(true)} />
          <Button title={cancelTitle} variant="secondary" onPress={() => close(false)} />
        </>
      )),
  };
}
