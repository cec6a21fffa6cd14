export const communityErrorCodes = [
  'invalid_image',
  'image_too_large',
  'image_unavailable',
  'community_access_required',
  'posting_suspended',
  'achievement_not_reached',
  'member_blocked',
] as const;
