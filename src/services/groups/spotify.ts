export interface SpotifyServices {}
