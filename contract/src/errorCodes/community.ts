export const communityErrorCodes = [] as const;
