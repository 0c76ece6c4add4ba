import { onlineManager } from '@tanstack/react-query';
import { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { HttpTransport } from '@/services/http';

import { isTransportError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  transport: HttpTransport;
  getToken: () => string | undefined;
  /** Called when the server refuses the current token. */
  onUnauthorized: () => void;
}

export function formatBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

export function configureApiClient({
  transport,
  getToken,
  onUnauthorized,
}: ApiClientOptions): void {
  function addAuthorization(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    const token = getToken();
    if (token && !config.headers.has('Authorization')) {
      config.headers.setAuthorization(formatBearerHeader(token));
    }
    return config;
  }

  function handleResponse(response: AxiosResponse): AxiosResponse {
    onlineManager.setOnline(true);
    return response;
  }

  function handleError(error: unknown): never {
    if (isTransportError(error)) {
      onlineManager.setOnline(false);
    } else if (isAxiosError(error) && error.response) {
      onlineManager.setOnline(true);
      // A late 401 for an earlier session must not end the current one.
      const token = getToken();
      const hasCurrentToken =
        token !== undefined && error.config?.headers.Authorization === formatBearerHeader(token);
      if (error.response.status === 401 && hasCurrentToken) {
        onUnauthorized();
      }
    }
    throw error;
  }

  client.setConfig({
    baseURL: transport.baseUrl,
    adapter: transport.adapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const { request, response } = client.instance.interceptors;
  request.clear();
  response.clear();
  request.use(addAuthorization);
  response.use(handleResponse, handleError);
}
