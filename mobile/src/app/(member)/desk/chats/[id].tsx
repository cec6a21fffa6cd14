export { InboxChatScreen as default } from '../../../../features/chat/InboxChatScreen';
