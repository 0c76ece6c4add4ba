export const favorites = {
  save: 'Save',
  unsave: 'Remove from Saved',
  saveShow: 'Save show',
  saved: 'Saved',
  follow: 'Follow',
  following: 'Following',
  followArtist: 'Follow {{name}}',
  unfollowArtist: 'Unfollow {{name}}',
} as const;
