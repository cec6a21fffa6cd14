export const ownerErrorCodes = [] as const;
