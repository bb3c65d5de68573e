import {
  apiRoutes,
  type Photo,
  type PhotoKind,
  type RouteContract,
  type RouteInput,
  type RouteResponse,
} from '@pertinho/shared';
import type { AxiosRequestConfig } from 'axios';
import type { PickedImage } from '../device/types';
import { hasErrorCode } from './apiError';
import type { HttpClient } from './httpClient';
import type { TokenManager } from './tokenManager';

// A photo of 500 KB takes about a minute on a 2G connection.
const UPLOAD_TIMEOUT_MS = 90_000;

export type ApiClient = ReturnType<typeof createApiClient>;

/** Adds the access token to requests, and repeats one that the server refuses for its token. */
export function createApiClient(http: HttpClient, tokens: TokenManager) {
  async function callRoute<Route extends RouteContract>(
    route: Route,
    input?: RouteInput<Route>,
    config: AxiosRequestConfig = {},
  ): Promise<RouteResponse<Route>> {
    if (route.access === 'public') return http.sendRequest(route, input, config);
    const sendWithToken = (token: string) => {
      const headers = { Authorization: `Bearer ${token}` };
      return http.sendRequest(route, input, { ...config, headers });
    };

    const accessToken = await tokens.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
      return sendWithToken(await tokens.refreshAccessToken(accessToken));
    }
  }

  function uploadPhoto(
    kind: PhotoKind,
    image: PickedImage,
    onProgress?: (ratio: number) => void,
  ): Promise<Photo> {
    const data = new FormData();
    data.append('photo', image.formDataPart);
    const config: AxiosRequestConfig = {
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
    };
    return callRoute(apiRoutes.uploadPhoto, { query: { kind } }, config);
  }

  return { callRoute, uploadPhoto };
}
