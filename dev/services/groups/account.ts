import type { AccountServices } from '@/services/groups/account';

export const accountFakes: AccountServices = {};
