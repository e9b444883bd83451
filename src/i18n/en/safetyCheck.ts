export const safetyCheck = {} as const;
