export interface BrowseServices {}
