import type { Message } from '@gym/contract/chat';
import { memo, type ReactNode } from 'react';
import { openImageViewer } from '../../components/openImageViewer';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../ui/Touchable';
import { MessageBubble, messageStyles } from './MessageBubble';
import { useMessageMenu } from './useMessageMenu';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

export const MessageRow = memo(function MessageRow({ message }: { message: Message }): ReactNode {
  const { text, imageId, isOutgoing } = message;
  const openMenu = useMessageMenu(message);

  return (
    <Touchable
      label={`${isOutgoing ? 'Sent' : 'Received'}: ${[imageId && 'Photo', text].filter(Boolean).join(', ')}`}
      onPress={imageId ? () => openImageViewer([imageId]) : undefined}
      onLongPress={openMenu}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openMenu}
      style={isOutgoing ? messageStyles.outgoing : messageStyles.incoming}
    >
      <MessageBubble text={text} isOutgoing={isOutgoing} />
      {imageId ? <RemoteImage imageId={imageId} size="medium" style={messageStyles.photo} /> : null}
    </Touchable>
  );
});
