export const spotify = {} as const;
