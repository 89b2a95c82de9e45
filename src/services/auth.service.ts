import type { Schemas } from '../types/records';
import type { HttpClient } from './httpClient';

type SignInResponse = Schemas['SignInResponse'];

export function signUp(http: HttpClient, data: Schemas['SignUpRequest']): Promise<SignInResponse> {
  return http.sendRequest({ method: 'POST', url: '/auth/signup', data });
}

export function signIn(http: HttpClient, data: Schemas['SignInRequest']): Promise<SignInResponse> {
  return http.sendRequest({ method: 'POST', url: '/auth/login', data });
}

export function refreshTokens(
  http: HttpClient,
  refreshToken: string,
): Promise<Schemas['TokenPair']> {
  return http.sendRequest({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
}

export function revokeSession(http: HttpClient, refreshToken: string): Promise<void> {
  return http.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
}

export function requestPasswordReset(
  http: HttpClient,
  data: Schemas['ResetRequest'],
): Promise<void> {
  return http.sendRequest({ method: 'POST', url: '/auth/reset', data });
}
