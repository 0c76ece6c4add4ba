import type { BrowseServices } from '@/services/groups/browse';

export const browseFakes: BrowseServices = {};
