import type { communityErrorCodes } from '@gym/contract/errorCodes/community';
import { MAX_IMAGE_MEGABYTES } from '@gym/contract/media';
import type { ErrorMessages } from '../apiError';

export const communityErrorMessages: ErrorMessages<(typeof communityErrorCodes)[number]> = {
  invalid_image: 'That file is not a photo we can use. Choose a JPEG, PNG or WebP photo.',
  image_too_large: `That photo is too large. Choose one under ${MAX_IMAGE_MEGABYTES} MB and 50 megapixels.`,
  image_unavailable: 'That photo is no longer available. Remove it and add it again.',
  community_access_required: 'Get a membership or a class pack to find and message other members.',
  posting_suspended: 'The gym has paused your posting. Write to reception if you have questions.',
  achievement_not_reached: 'Attend a class first to share this achievement.',
  member_blocked: 'You have blocked this member. Unblock them first.',
};
