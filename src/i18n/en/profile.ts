export const profile = {
  editName: { open: 'Edit name', title: 'Your name' },
  preferences: {
    title: 'Preferences',
    units: 'Units',
    unitsFailed: 'Couldn’t change your units',
    theme: 'Theme',
    themes: { auto: 'Auto', light: 'Light', dark: 'Dark' },
    speech: 'Voice updates',
    speechDetail: 'Hear your times as you run',
  },
  privacy: {
    title: 'Privacy',
    consent: 'Location consent',
    consentSince: 'Since {{date}}',
    consentNeeded: 'Needed to start a run',
    given: 'Given',
    notGiven: 'Not given',
    retentionDetail: 'Results stay in your history',
    giveConsent: 'Give consent',
    giveConsentDetail: 'See how your location is used',
    policy: 'Privacy policy',
  },
  withdraw: {
    action: 'Withdraw consent',
    detail: 'Stops any run and blocks new ones',
    title: 'Withdraw consent?',
    message:
      'Location stops right away and any run in progress ends. What you have recorded is kept. You can’t start a run until you give consent again.',
    cancel: 'Keep consent',
  },
  export: {
    action: 'Export my data',
    detail: 'Runs, tracks and races in one file',
    preparing: 'Preparing your file…',
    failed: 'Couldn’t export your data',
  },
  account: { title: 'Account' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your results stay in your account.',
    cancel: 'Stay signed in',
    unsentTitle_one: '{{count}} run hasn’t uploaded yet',
    unsentTitle_other: '{{count}} runs haven’t uploaded yet',
    unsentMessage_one: 'It stays on this phone, and counts only after you sign in here again.',
    unsentMessage_other: 'They stay on this phone, and count only after you sign in here again.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your runs, tracks and registrations are removed right away, and your name disappears from rankings. Races and challenges you published stay for the others. This can’t be undone.',
    keyword: 'DELETE',
    fieldLabel: 'Type DELETE to confirm',
    cancel: 'Keep my account',
    done: 'Your account has been deleted',
  },
  push: { resultTitle: 'Your result is in', resultMessage: 'Tap to open {{raceName}}.' },
} as const;

export const profileErrors = {} as const;
