import {
  buildRoutePath,
  type RouteContract,
  type RouteInput,
  type RouteResponse,
} from '@pertinho/shared';
import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { AppStore } from '../store/appStore';
import { getLanguage } from '../translations';
import { ApiError, createClientError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;
const SLOW_REQUEST_MS = 4_000;

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Tells the API's answer from the page of a gateway or of a Wi-Fi portal. */
function isApiResponse(route: RouteContract, { status, data }: AxiosResponse): boolean {
  if (status >= 300) return typeof data?.error?.code === 'string';
  return route.response ? typeof data === 'object' : status === 204;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Sends requests, and records in `store` whether the server is slow or unreachable. */
export function createHttpClient(apiUrl: string, store: AppStore) {
  const axios = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  let abortController = new AbortController();

  function startSlowRequestTimer(): () => void {
    let isSlow = false;
    const addSlowRequests = (count: number) =>
      store.setState((state) => ({ slowRequestCount: state.slowRequestCount + count }));
    const timer = setTimeout(() => {
      isSlow = true;
      addSlowRequests(1);
    }, SLOW_REQUEST_MS);
    return () => (isSlow ? addSlowRequests(-1) : clearTimeout(timer));
  }

  async function sendRequest<Route extends RouteContract>(
    route: Route,
    input?: RouteInput<Route>,
    config: AxiosRequestConfig = {},
  ): Promise<RouteResponse<Route>> {
    const { params, query, body } = (input ?? {}) as RequestParts;
    const { signal } = abortController;
    const url = buildRoutePath(route, params);
    const headers = { 'Accept-Language': getLanguage(), ...config.headers };
    // An upload is expected to take long, and shows its own progress.
    const stopSlowRequestTimer = config.onUploadProgress ? null : startSlowRequestTimer();
    const response = await axios
      .request({ method: route.method, url, params: query, data: body, signal, ...config, headers })
      .catch(() => null);
    stopSlowRequestTimer?.();
    if (signal.aborted) throw createClientError('NETWORK_ERROR');

    const isServerReachable = response !== null && isApiResponse(route, response);
    if (isServerReachable !== store.getState().isServerReachable) {
      store.setState({ isServerReachable });
    }
    if (!isServerReachable) throw createClientError('NETWORK_ERROR');
    if (response.status >= 300) throw new ApiError(response.data.error);
    return route.response ? response.data : (undefined as RouteResponse<Route>);
  }

  return {
    sendRequest,
    /** Fails the requests in flight, so that no answer to one user reaches the next. */
    abortRequests(): void {
      abortController.abort();
      abortController = new AbortController();
    },
    /** Fails the requests in flight and every later one. */
    stop: () => abortController.abort(),
  };
}
