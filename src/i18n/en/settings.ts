export const settings = {
  title: 'Settings',
  account: 'Account',
  email: 'E-mail',
  displayName: 'Display name',
  homeCity: 'Home city',
  removeHomeCity: 'Remove home city',
  homeCityFootnote: 'Your home city is private. We use it to tell you about new shows nearby.',
  password: 'Password',
  changePassword: 'Change',
  notSet: 'Not set',
  notifications: 'Notifications',
  privacy: 'Privacy',
  appearInRankings: 'Appear in rankings',
  appearInRankingsDescription:
    'Shows your display name and scores in fan rankings. You keep your points either way.',
  about: 'About',
  version: 'Version',
  nameSaved: 'Display name saved',
  passwordScreen: {
    message:
      'We’ll send a code to {{email}} to check that it’s you. Saving a password signs you out on your other devices.',
    sendCode: 'E-mail me a code',
    saved: 'Password saved',
  },
  blocked: {
    title: 'Blocked members',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To stop seeing someone’s photos and videos, open one of them and choose Report.',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{name}}',
    unblocked: '{{name}} is unblocked',
  },
  credits: {
    title: 'Data credits',
    footnote: 'Photos and videos belong to the fans who took them.',
    musicBrainz: { name: 'MusicBrainz', description: 'Artists, venues and events, under CC0.' },
    geoNames: {
      name: 'GeoNames',
      description: 'Cities and their positions, shortened and rounded, under CC BY 4.0.',
    },
    openStreetMap: {
      name: 'OpenStreetMap',
      description: 'Map and time zone data © OpenStreetMap contributors, under ODbL.',
    },
    mapbox: { name: 'Mapbox', description: 'Maps © Mapbox.' },
    naturalEarth: { name: 'Natural Earth', description: 'Coastlines, in the public domain.' },
    spaceGrotesk: {
      name: 'Space Grotesk',
      description: 'Typeface by Florian Karsten, under the SIL Open Font License.',
    },
  },
} as const;
