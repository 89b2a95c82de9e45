import type { Schemas } from '../types/records';
import type { HttpClient } from './httpClient';

export function changePassword(
  api: HttpClient,
  data: Schemas['PasswordChangeRequest'],
): Promise<void> {
  return api.sendRequest({ method: 'POST', url: '/account/password', data });
}

export function deleteAccount(
  api: HttpClient,
  data: Schemas['AccountDeletionRequest'],
): Promise<void> {
  return api.sendRequest({ method: 'POST', url: '/account/deletion', data });
}
