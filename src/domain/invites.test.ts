import { buildPatient } from '../../tests/builders';
import { getInviteState, normalizeInviteCode } from './invites';

const EXPIRY = '2027-01-14T12:40:00.000Z';
const INVITE = { inviteCode: 'K7M4QX', inviteExpiresAt: EXPIRY };

test.each([
  ['none', {}, 0],
  ['open', INVITE, -1],
  ['expired', INVITE, 0],
  ['linked', { linkedUserId: 'user' }, 0],
])('the invite status is %s', (expected, fields, millisecondsAfterExpiry) => {
  const now = Date.parse(EXPIRY) + millisecondsAfterExpiry;
  expect(getInviteState(buildPatient(fields), now).status).toBe(expected);
});

test('a typed code ignores case and spaces', () => {
  expect(normalizeInviteCode(' k7m 4qx\n')).toBe('K7M4QX');
});
