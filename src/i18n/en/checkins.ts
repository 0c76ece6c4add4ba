export const checkins = {
  checkIn: 'Check in',
  checkInForPoints: 'Check in · +10 points',
  checkInWithPhoto: 'Check in with a photo',
  checkingIn: 'Checking in…',
  checkedIn: 'Checked in',
  alreadyCheckedIn: 'Already checked in',
  outsideGeofence: 'You need to be at the venue during the event',
  opensAt: 'Check-in opens at the venue on {{date}} at {{time}}',
  opensOnTheDay: 'Check-in opens at the venue on the day',
  options: 'Check-in options',
  menuTitle: 'Your check-in',
  methods: {
    location: 'Confirmed by your location at the venue.',
    media: 'Confirmed by a photo or video that you took there.',
  },
  failures: {
    permissionDenied: {
      title: 'Allow location to check in',
      message: 'We use it once, to confirm that you’re at the venue. Your position isn’t stored.',
    },
    approximatePermission: {
      title: 'Turn on Precise Location',
      message: 'An approximate location can’t tell whether you’re at the venue.',
    },
    noPosition: {
      title: 'We can’t find your location',
      message:
        'Check that Location Services are on, or try near an exit. A photo that you take here can check you in later.',
    },
  },
  queue: {
    waitingTitle: 'Check-in queued: {{title}}',
    waiting:
      'We saved where and when you tapped. It’s sent as soon as you’re back online, even after the show.',
    sent: 'You’re checked in to {{title}}',
    refusedTitle: 'We couldn’t check you in to {{title}}',
    dismiss: 'Dismiss',
  },
  removal: {
    action: 'Remove check-in',
    title: 'Remove this check-in?',
    message: 'You’ll lose its points, and your photos won’t check you in to this show again.',
    done: 'Check-in removed',
  },
  success: {
    title: 'You’re checked in',
    points: 'points',
    totalPoints: 'in total',
    checkinCount_one: 'check-in',
    checkinCount_other: 'check-ins',
    pendingEvent: 'Your points arrive once a moderator approves this show.',
    rank: 'You’re #{{rank, number}} among fans of {{artistName}}',
    fanPoints: '{{points, number}} fan points for {{artistName}}',
    addPhotos: 'Add photos',
  },
} as const;
