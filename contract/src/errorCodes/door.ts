export const doorErrorCodes = [] as const;
