export const account = {
  title: 'Account',
  checking: 'Checking your sign-in…',
  invite: {
    title: 'Become a spotter',
    text: 'Sign in to report and confirm checks. Warnings work without an account.',
  },
  mode: { signIn: 'I have an account', signUp: 'I am new' },
  submit: { signIn: 'Sign in', signUp: 'Create account' },
  email: 'E-mail address',
  password: {
    label: 'Password',
    missing: 'Enter your password.',
    rule: 'Use at least {{min}} characters.',
    show: 'Show password',
    hide: 'Hide password',
    forgot: 'Forgot password',
  },
  name: {
    label: 'Display name',
    hint: 'Everyone sees this with your reports.',
    rule: 'Use {{min}} to {{max}} characters.',
    saved: 'Name changed',
  },
  mailed: {
    title: 'Check your e-mail',
    link: 'We sent a sign-in link to {{email}}. Open it on this phone.',
    reset:
      'If {{email}} has an account, a link to choose a new password is on its way.',
  },
  link: {
    ask: 'E-mail me a sign-in link',
    busy: 'Signing you in…',
    confirm:
      'To finish signing in, enter the address that this link was sent to.',
    otherWay: 'Back to sign-in',
    notNeeded: 'You are already signed in',
  },
  role: { user: 'Spotter', moderator: 'Moderator' },
  stats: { trust: 'Trust', reports: 'Reports', since: 'Since' },
  trustHint:
    'Trust rises when others confirm your reports and falls when they withdraw them.',
  lowTrust:
    'With trust below {{least}}, your reports warn others only once they are confirmed.',
  profileLoading: 'Fetching your profile…',
  profileOffline: 'Your profile appears as soon as you are online.',
  manage: 'Your account',
  signOut: {
    action: 'Sign out',
    title: 'Sign out anyway?',
    unsent_one:
      '1 report, vote or message has not been sent. It waits on this phone until you sign in again. A report or vote lapses after 3 hours.',
    unsent_other:
      '{{count}} reports, votes or messages have not been sent. They wait on this phone until you sign in again. Reports and votes lapse after 3 hours.',
  },
  delete: {
    action: 'Delete account',
    summary: 'Removes your sign-in, profile and history',
    title: 'Delete your account?',
    text: 'Your sign-in, profile, history and texts are deleted. Your votes on live checks, and reports that nobody has confirmed, are taken back. A ban, recent limits and low trust stay linked to your e-mail address for a while. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
};
