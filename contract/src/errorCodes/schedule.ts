export const scheduleErrorCodes = [] as const;
