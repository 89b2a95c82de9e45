import type { Instant, Patient } from '../types/records';

export const INVITE_CODE_LENGTH = 6;

type InviteState =
  { status: 'linked' | 'none' } | { status: 'open' | 'expired'; code: string; expiresAt: Instant };

export function getInviteState(patient: Patient, now: number): InviteState {
  const { linkedUserId, inviteCode: code, inviteExpiresAt: expiresAt } = patient;
  if (linkedUserId) {
    return { status: 'linked' };
  }
  if (!code || !expiresAt) {
    return { status: 'none' };
  }
  return { status: Date.parse(expiresAt) > now ? 'open' : 'expired', code, expiresAt };
}

export function normalizeInviteCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}
