export const accountErrorCodes = ['last_owner_undeletable'] as const;
