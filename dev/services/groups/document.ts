import type { DocumentServices } from '@/services/groups/document';

export const documentFakes: DocumentServices = {};
