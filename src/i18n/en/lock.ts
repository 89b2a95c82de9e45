export const lock = {
  title: 'Locked for privacy',
  message: 'Use your face, fingerprint or passcode to pick up where you left off.',
  passwordMessage: 'Enter your account password to pick up where you left off.',
  noScreenLockMessage: 'This phone has no screen lock, so enter your account password.',
  prompt: 'Unlock Alecrim',
  promptFailed: 'The phone could not confirm it is you. Try again or use your password.',
  unlock: 'Unlock',
  usePasscode: 'Use passcode',
  usePassword: 'Use account password',
  useScreenLock: 'Use the phone’s lock',
  wrongPassword_one: 'Wrong password. {{count}} attempt left before you are signed out.',
  wrongPassword_other: 'Wrong password. {{count}} attempts left before you are signed out.',
  signOutMessage:
    'You need a connection to sign in again. Saved changes wait on this phone; an open form is lost.',
  repair: {
    title: 'Still not opening?',
    message: 'Alecrim can find what is damaged. It asks before it removes anything.',
    action: 'Check and repair',
    credentials: {
      title: 'Sign in again?',
      message:
        'Your saved sign-in cannot be read. Your records and unsent changes stay on this phone.',
      confirm: 'Sign in again',
    },
    replica: {
      title: 'Download your records again?',
      message: 'This phone’s copy is damaged. Your unsent changes, drafts and recordings are kept.',
      confirm: 'Download again',
    },
    queue: {
      title: 'Discard unsent changes?',
      message:
        'They are damaged and cannot be sent. You lose what you saved or recorded since the last sync. Everything else is kept.',
      confirm: 'Discard and open',
    },
    store: {
      title: 'Erase this phone’s copy?',
      message:
        'It cannot be read. Your records download again from the server. You lose drafts and what you saved or recorded since the last sync.',
      confirm: 'Erase and download',
    },
  },
  supersededAccount: {
    title: 'Erase your earlier account’s data?',
    message:
      'This phone still holds data of an account with this e-mail that is no longer on the server. It cannot be opened unless that account is restored from a backup.',
    erase: 'Erase',
    keep: 'Keep it',
    done: 'Earlier data erased',
  },
};
