import type { Services } from '@/services';

export const previewLibraryServices: Partial<Services> = {};
