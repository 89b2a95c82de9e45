import type { CompanionSnapshot, DatedReading } from '../domain/companion';
import type { Schemas } from '../types/records';
import { hasErrorCode } from './apiError';
import type { HttpClient } from './httpClient';

export function createInvite(api: HttpClient, patientId: string): Promise<Schemas['Invite']> {
  return api.sendRequest({ method: 'POST', url: '/invites', data: { patientId } });
}

export function redeemInvite(api: HttpClient, code: string): Promise<void> {
  return api.sendRequest({ method: 'POST', url: '/invites/redeem', data: { code } });
}

export function unlinkPatientAccount(api: HttpClient, patientId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', url: `/patients/${patientId}/link` });
}

export function leavePractice(api: HttpClient): Promise<void> {
  return api.sendRequest({ method: 'DELETE', url: '/companion/link' });
}

/** Null when the account is linked to no practice. */
export async function fetchSnapshot(api: HttpClient): Promise<CompanionSnapshot | null> {
  try {
    return await api.sendRequest<CompanionSnapshot>({ url: '/companion/snapshot' });
  } catch (error) {
    if (hasErrorCode(error, 'not_linked')) {
      return null;
    }
    throw error;
  }
}

export function putActivityDay(
  api: HttpClient,
  { date, activeKcal, source, syncedAt }: DatedReading,
): Promise<Schemas['ActivityDay']> {
  const data: Schemas['ActivityReading'] = { activeKcal, source, syncedAt };
  return api.sendRequest({ method: 'PUT', url: `/activity/${date}`, data });
}
