export const checkins = {} as const;
