import type { BrowseServices } from '@/services/groups/browse';

export const browseAdapters: BrowseServices = {};
