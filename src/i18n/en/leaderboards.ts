export const leaderboards = {
  artists: 'Artists',
  fans: 'Fans',
  rank: 'Rank {{rank, number}}',
  you: 'You',
  points: '{{points, number}} points',
  checkinCount_one: '{{count, number}} check-in',
  checkinCount_other: '{{count, number}} check-ins',
  artistsCaption: 'Most check-ins in the last 90 days',
  findShow: 'Find a show',
  emptyArtists: {
    title: 'The chart is wide open',
    message:
      'Nobody has checked in during the last 90 days. Check in at a show to put your artist on top.',
  },
  emptyFans: {
    title: 'No fans ranked yet',
    message: 'Check in at a show by {{name}} to take first place.',
    action: 'See their shows',
  },
  noArtist: {
    title: 'Who are the top fans?',
    message: 'Choose an artist to see their top fans, and where you stand.',
  },
  picker: {
    label: 'Artist',
    otherArtist: 'Other artist…',
    placeholder: 'Choose an artist',
  },
  viewer: {
    behind: '{{points, number}} points behind #{{rank, number}}',
    top: 'Nobody is ahead of you',
    hidden: 'Hidden from other fans',
    unrankedTitle: 'You’re not ranked yet',
    unrankedMessage: 'Check in at one of their shows',
    guestTitle: 'Where do you rank?',
    guestMessage: 'Sign in to see your place',
  },
  rules: {
    title: 'How points work',
    message: 'Go to shows and share what you saw.',
    checkIn: {
      label: 'Check in',
      value: '+10',
      description: 'At the venue, or with a photo that you took there.',
    },
    share: {
      label: 'Share a photo or video',
      value: '+2',
      description: 'Up to 10 points a show. Unsharing takes them back.',
    },
    fans: {
      label: 'Fans',
      description:
        'Your points from a show count for every artist on the bill, once you’ve checked in there.',
    },
    artists: {
      label: 'Artists',
      description: 'Ranked by check-ins at their shows in the last 90 days.',
    },
    footnote: 'Equal scores share a rank. You can leave the rankings in Settings.',
    close: 'Got it',
  },
} as const;
