export interface LibraryServices {}
