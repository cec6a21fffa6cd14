export const deskErrorCodes = [] as const;
