import type { chatErrorCodes } from '@gym/contract/errorCodes/chat';
import type { ErrorMessages } from '../apiError';

export const chatErrorMessages: ErrorMessages<(typeof chatErrorCodes)[number]> = {
  chat_blocked: 'You cannot message this member.',
  chat_former_member: 'This member is no longer at the gym.',
  chat_mutual_follow_required: 'This profile is private. You can send messages once you follow each other.',
  catalogue_stock_changed: ({ stockCount }) =>
    `The stock changed to ${stockCount} while you were editing. Check your count and save again.`,
  catalogue_kind_fixed: 'The type of an item cannot change. Archive it and add a new one.',
};
