import { authTokensSchema } from '@gym/contract/auth';
import { GYM_TIME_HEADER } from '@gym/contract/common';
import { Mutex } from 'async-mutex';
import type { AppDependencies } from '../dependencies';
import { toApiError, type ApiError } from './apiError';
import type { TokenStore } from './tokenStore';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Query parameters; null and undefined values are left out. */
  params?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

/** A JSON response is parsed; any other is text. */
export type ApiResult<Data = unknown> = { data: Data; error?: undefined } | { error: ApiError; data?: undefined };

export interface ApiClient {
  sendRequest(request: ApiRequest): Promise<ApiResult>;
  /** Calls `send` with the access token, and once more with a refreshed one if the server rejects it. For uploads and sockets. */
  sendWithAccessToken<Data>(
    send: (accessToken: string | undefined) => Promise<ApiResult<Data>>,
  ): Promise<ApiResult<Data>>;
}

interface ApiClientOptions extends Pick<AppDependencies, 'apiUrl' | 'network'> {
  tokenStore: TokenStore;
  onServerTime: (gymTime: string) => void;
  onAuthSessionEnd: () => void;
}

function formatQueryString(params: ApiRequest['params'] = {}): string {
  const entries = Object.entries(params).filter(([, value]) => value !== null && value !== undefined);
  return entries.length > 0 ? `?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)]))}` : '';
}

export function createApiClient({
  apiUrl,
  network,
  tokenStore,
  onServerTime,
  onAuthSessionEnd,
}: ApiClientOptions): ApiClient {
  const refreshMutex = new Mutex();

  async function fetchResult(
    { url, method = 'GET', params, body }: ApiRequest,
    accessToken?: string,
  ): Promise<ApiResult> {
    if (!network.isOnline()) {
      return { error: { code: 'offline', details: {} } };
    }

    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(apiUrl + url + formatQueryString(params), {
        method,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
        signal: abortController.signal,
      });
      const data: unknown = response.headers.get('content-type')?.includes('json')
        ? await response.json()
        : await response.text();
      const gymTime = response.headers.get(GYM_TIME_HEADER);
      if (gymTime) {
        onServerTime(gymTime);
      }
      return response.ok ? { data } : { error: toApiError(data) };
    } catch {
      return { error: { code: abortController.signal.aborted ? 'timeout' : 'unreachable', details: {} } };
    } finally {
      clearTimeout(timer);
    }
  }

  /** Resolves to the access token that replaces `rejectedToken`. Concurrent requests share one refresh. */
  function refreshAccessToken(rejectedToken: string | undefined): Promise<ApiResult<string>> {
    return refreshMutex.runExclusive(async () => {
      const tokens = await tokenStore.getTokens();
      if (!tokens) {
        return { error: { code: 'unauthenticated', details: {} } };
      }
      if (tokens.accessToken !== rejectedToken) {
        return { data: tokens.accessToken };
      }

      const result = await fetchResult({
        url: '/auth/refresh',
        method: 'POST',
        body: { refreshToken: tokens.refreshToken },
      });
      if (result.error) {
        return result;
      }
      const nextTokens = authTokensSchema.parse(result.data);
      // The user may have signed out while the request was in flight.
      if ((await tokenStore.getTokens()) === tokens) {
        await tokenStore.setTokens(nextTokens);
      }
      return { data: nextTokens.accessToken };
    });
  }

  async function sendWithAccessToken<Data>(
    send: (accessToken: string | undefined) => Promise<ApiResult<Data>>,
  ): Promise<ApiResult<Data>> {
    const accessToken = (await tokenStore.getTokens())?.accessToken;
    const result = await send(accessToken);
    if (result.error?.code !== 'unauthenticated') {
      return result;
    }

    const refreshResult = await refreshAccessToken(accessToken);
    if (!refreshResult.error) {
      return send(refreshResult.data);
    }
    if (refreshResult.error.code === 'unauthenticated') {
      onAuthSessionEnd();
    }
    return refreshResult;
  }

  return {
    sendWithAccessToken,
    sendRequest: (request) => sendWithAccessToken((accessToken) => fetchResult(request, accessToken)),
  };
}
