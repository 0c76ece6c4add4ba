export const spotify = {
  title: 'Spotify',
  link: 'Link Spotify',
  reconnect: 'Reconnect Spotify',
  unlink: 'Unlink Spotify',
  footnote:
    'Follows the artists you follow and play most on Spotify, and updates them every day. Nothing is posted, and rankings aren’t affected.',
  states: {
    unavailable: {
      label: 'Spotify is unavailable',
      description: 'This Houselights server isn’t set up for it.',
    },
    linked: { label: 'Linked', description: 'Your artists will appear once Spotify responds.' },
    needs_reconnecting: {
      label: 'Needs reconnecting',
      description: 'Spotify asks you to sign in again. The artists you follow have been kept.',
    },
    not_allowed: {
      label: 'Not allowed yet',
      description:
        'Spotify hasn’t let this account use Houselights. Ask whoever runs this server to add it. We try again every day.',
    },
  },
  synced_one: '{{count, number}} artist · updated {{time}}',
  synced_other: '{{count, number}} artists · updated {{time}}',
  loadFailed: 'Couldn’t check your Spotify link',
  authorizationFailed: 'Spotify couldn’t sign you in. Please try again.',
  unlinkTitle: 'Unlink Spotify?',
  unlinkMessage: 'The artists that came from Spotify are removed. Those you followed here stay.',
  unlinkConfirm: 'Unlink',
} as const;
