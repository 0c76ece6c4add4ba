export const notifications = {
  view: 'View',
  inbox: {
    title: 'Inbox',
    buttonWithUnread: 'Inbox, {{count, number}} unread',
    unread: 'Unread',
    settings: 'Notification settings',
    emptyTitle: 'Nothing new',
    emptyMessage: 'Follow artists and save shows to hear about new dates, changes and fan photos.',
    emptyAction: 'Find artists',
  },
  switchesFootnote:
    'Messages appear while Houselights is open and wait for you in your inbox. Reminders also arrive when it’s closed.',
  kinds: {
    nearby_event: {
      label: 'New shows nearby',
      description: 'An artist you follow plays near your home city.',
    },
    saved_event: {
      label: 'Saved shows',
      description: 'A show changes, is cancelled or starts soon.',
    },
    missed_event_media: {
      label: 'Shows you missed',
      description: 'Fans share photos of an artist you follow.',
    },
    moderation_outcome: {
      label: 'Moderation',
      description: 'A moderator decides on your proposal, report or photo.',
    },
  },
  reminders: {
    channelName: 'Show reminders',
    title: '{{title}} starts at {{time}}',
    titleWithoutTime: '{{title}} is today',
    body: 'Check in when you get to {{venue}}.',
    promptTitle: 'Get a reminder before the show',
    promptMessage: 'We’ll let you know two hours before each show that you save.',
    allow: 'Turn on reminders',
    deniedTitle: 'Reminders are off',
    deniedMessage: 'Allow notifications for Houselights in Settings to be reminded of saved shows.',
  },
} as const;
