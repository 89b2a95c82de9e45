export const auth = {
  createAccount: 'Create account',
  signIn: 'Sign in',
  hasAccount: 'I already have an account',
  welcomeBack: 'Welcome back',
  yourAccount: 'Your account',
  name: 'Name',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{count}} characters',
  passwordTooShort: 'Use at least {{count}} characters',
  passwordTooLong: 'Too long. Use up to 72 letters; accents count twice',
  emailTaken: 'This e-mail already has an account. Sign in instead.',
  wrongCredentials: 'Wrong e-mail or password',
  forgotPassword: 'Forgot your password?',
  welcome: {
    title: 'Your whole practice, wherever you are',
    message: 'Plans, assessments, schedule and payments, with or without a signal.',
    expired: 'You were signed out. Sign in again and any unsent changes will sync.',
    deleted: 'The account was deleted, and its data was erased from this phone.',
  },
  reset: {
    title: 'Reset password',
    message: 'We will e-mail you a link to choose a new one.',
    send: 'Send link',
    sentTitle: 'Check your inbox',
    sentMessage: 'If {{email}} has an account, a link is on its way. It works for one hour.',
    backToSignIn: 'Back to sign in',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your data leaves this phone and comes back when you sign in. Unsaved drafts are lost.',
    unsent_one: '{{count}} change has not reached the server. If you sign out now, it is lost.',
    unsent_other:
      '{{count}} changes have not reached the server. If you sign out now, they are lost.',
  },
};
