export const artists = {
  rank: '#{{rank, number}}',
  rankPeriod: 'in 90 days',
  attendedCount_one: 'seen once',
  attendedCount_other: 'seen {{count, number}} times',
  topFans: 'Top fans',
  seeAllFans: 'See all fans',
  you: 'You',
  fanPoints: '{{points, number}} pts',
  fanLabel: 'Rank {{rank, number}}, {{name}}, {{points, number}} points',
  noFans: 'No one is ranked yet. Check in at a show to be the first.',
  fanPhotos: 'Fan photos',
} as const;
