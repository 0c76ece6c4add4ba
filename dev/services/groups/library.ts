import type { LibraryServices } from '@/services/groups/library';

export const libraryFakes: LibraryServices = {};
