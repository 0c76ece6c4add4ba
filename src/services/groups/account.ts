export interface AccountServices {}
