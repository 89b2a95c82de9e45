export const invites = {
  title: 'Patient app',
  status: { none: 'Not invited', open: 'Invite open', expired: 'Invite expired', linked: 'Linked' },
  description: {
    none: 'With a code, {{name}} can see the plan and appointments, and share watch energy.',
    expired: 'The code was not used within 72 hours. Generate a new one for {{name}}.',
    linked: '{{name}} sees the plan and appointments, and never your notes or payments.',
  },
  generate: 'Generate invite',
  share: 'Share invite',
  validUntil: 'Valid until {{expiry}}',
  needsConnection: 'Needs a connection',
  patientNotSynced: 'This patient has not synced yet. Try again once they have.',
  message:
    'Hi {{name}}! Follow your meal plan in the Alecrim app: tap Create account, choose Patient and enter the code {{code}}. It works once, until {{expiry}}.',
  replace: { title: 'Replace the code?', message: 'The current code stops working.' },
  unlink: {
    action: 'Unlink account',
    title: 'Unlink {{name}}’s account?',
    message:
      '{{name}} stops seeing the plan and sharing watch energy. Days already shared stay in the record.',
    done: 'Account unlinked',
  },
  role: { label: 'I am a', nutritionist: 'Nutritionist', patient: 'Patient' },
  code: {
    label: 'Invite code',
    hint: 'The {{count}} characters from your nutritionist',
    length: 'Enter the {{count}} characters of the code',
    invalid: 'Invite invalid or expired',
  },
  redeem: { open: 'Enter invite code', title: 'Join a practice', submit: 'Join' },
};
