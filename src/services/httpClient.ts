import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Adapters } from '../adapters/types';
import type { Schemas } from '../types/records';
import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

export interface HttpClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | undefined>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(null, 'unreachable');
  }
  const { status, data } = error.response;
  return new ApiError(status, data?.code ?? 'unknown', data?.fields ?? {});
}

export function createHttpClient({
  serverUrl,
  connectivity,
}: Pick<Adapters, 'serverUrl' | 'connectivity'>): HttpClient {
  const instance: AxiosInstance = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
  });
  return {
    async sendRequest<Body>(config: AxiosRequestConfig) {
      if (!connectivity.isOnline()) {
        throw new ApiError(null, 'unreachable');
      }
      try {
        return (await instance.request<Body>(config)).data;
      } catch (error) {
        throw toApiError(error);
      }
    },
  };
}
