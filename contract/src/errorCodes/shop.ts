export const shopErrorCodes = [] as const;
