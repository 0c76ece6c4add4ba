export const auth = {
  fields: {
    email: 'E-mail address',
    emailInvalid: 'Enter an address like name@example.com.',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{length}} characters.',
    passwordTooShort: 'A password has at least {{length}} characters.',
    passwordTooLong: 'That password is too long. Try a shorter one.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    code: 'Code',
    codeInvalid: 'Enter the {{length}} characters from the e-mail.',
    displayName: 'Display name',
    displayNameHint: '{{min}} to {{max}} characters. It doesn’t have to be your real name.',
    displayNameInvalid: 'Use {{min}} to {{max}} characters.',
  },
  emailStep: {
    title: 'Keep every show',
    message: 'Sign in or create an account to check in, archive your photos and earn points.',
    submit: 'E-mail me a link',
    switchToPassword: 'Use a password',
  },
  passwordStep: {
    title: 'Welcome back',
    message: 'Sign in with your e-mail address and password.',
    setPassword: 'Set or reset your password',
    switchToLink: 'Use an e-mail link',
  },
  codeStep: {
    title: 'Check your e-mail',
    message: 'Open the link we sent to {{email}}, or type its code here.',
    passwordTitle: 'Choose a password',
    passwordMessage: 'Type the code we sent to {{email}}, then choose your password.',
    linkTitle: 'One more tap',
    linkMessage: 'Continue as {{email}}. If that isn’t your address, close this screen.',
    savePassword: 'Save password',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Earlier ones no longer work.',
    changeEmail: 'Use another address',
  },
  nameStep: {
    title: 'What should fans call you?',
    rankingsNotice:
      'Your display name and scores appear in fan rankings, and your name appears on what you share. Both can suggest which shows you went to. You can leave the rankings in Settings.',
    submit: 'Agree and continue',
  },
  alreadySignedIn: {
    title: 'You’re already signed in',
    message: 'To use another account, sign out in Settings first.',
    passwordMessage: 'Changing your password? Your code is {{code}}.',
  },
  rules: {
    title: 'Community rules',
    ownership: {
      title: 'Share only what you shot',
      description: 'Respect the artist’s and the venue’s wishes about filming.',
    },
    respect: {
      title: 'Look after each other',
      description: 'No harassment, hate, nudity, violence or spam.',
    },
    honesty: {
      title: 'Check in only where you are',
      description: 'Rankings only mean something if everyone was there.',
    },
    enforcement: 'Moderators hide what breaks these rules and can suspend an account.',
  },
} as const;
