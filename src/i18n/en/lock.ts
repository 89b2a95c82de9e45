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
};
