export const chatErrorCodes = [] as const;
