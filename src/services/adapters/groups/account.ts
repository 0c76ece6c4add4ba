import type { AccountServices } from '@/services/groups/account';

export const accountAdapters: AccountServices = {};
