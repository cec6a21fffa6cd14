export const accountErrorCodes = [] as const;
