export interface DocumentServices {}
