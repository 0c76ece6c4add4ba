export interface RealtimeServices {}
