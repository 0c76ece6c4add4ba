export const historyImport = {} as const;
