import type { AxiosRequestConfig } from 'axios';
import type { Schemas } from '../types/records';
import { ApiError } from './apiError';
import { refreshTokens } from './auth.service';
import type { HttpClient } from './httpClient';

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/** Sends requests as one signed-in user, refreshing the access token when it expires. */
export class ApiClient implements HttpClient {
  private pendingRefresh: Promise<void> | null = null;

  /** `onSessionEnded` runs when the server refuses the refresh token, and for no other failure. */
  constructor(
    private readonly http: HttpClient,
    private tokens: Schemas['TokenPair'],
    private readonly onSessionEnded: (errorCode: string) => void,
  ) {}

  getTokens(): Schemas['TokenPair'] {
    return this.tokens;
  }

  async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sentTokens = this.tokens;
    try {
      return await this.sendWithToken(config);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    if (this.tokens === sentTokens) {
      this.pendingRefresh ??= this.refreshAccessToken();
      await this.pendingRefresh;
    }
    return this.sendWithToken(config);
  }

  private sendWithToken<Body>(config: AxiosRequestConfig): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${this.tokens.accessToken}` };
    return this.http.sendRequest({ ...config, headers });
  }

  private async refreshAccessToken(): Promise<void> {
    try {
      this.tokens = await refreshTokens(this.http, this.tokens.refreshToken);
    } catch (error) {
      if (isUnauthorized(error)) {
        this.onSessionEnded(error.code);
        throw error;
      }
      // Any other failure says nothing about the request that needed the token.
      throw new ApiError(null, 'unreachable');
    } finally {
      this.pendingRefresh = null;
    }
  }
}
