export { InvitationsScreen as default } from '../../../features/activation/InvitationsScreen';
