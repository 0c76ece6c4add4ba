export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  artists: {
    title: 'Who do you love?',
    message: 'Follow artists to hear about their shows and see the ones you missed.',
    search: 'Search artists',
    emptyTitle: 'No artists found',
    emptyMessage: 'Try another spelling. You can follow artists from their pages at any time.',
  },
  city: {
    title: 'Where’s home?',
    message: 'We’ll tell you when an artist you follow plays nearby.',
    choose: 'Choose your city',
    homeCity: 'Home city',
  },
  history: {
    title: 'Get your shows back',
    message: 'Start your Catalogue with everything you’ve already seen.',
    finish: 'Maybe later',
  },
} as const;
