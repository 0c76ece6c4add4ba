import type { RealtimeServices } from '@/services/groups/realtime';

export const realtimeFakes: RealtimeServices = {};
