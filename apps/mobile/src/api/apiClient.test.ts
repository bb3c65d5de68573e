import { createAppStore } from '../store/appStore';
import { createApiClient } from './apiClient';
import { createHttpClient } from './httpClient';
import type { TokenManager } from './tokenManager';

// The other tests use Axios's Node build. This one uses the build and the globals that a phone has.
jest.mock('axios', () => {
  Object.assign(globalThis, {
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  });
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

// React Native's type declarations omit this export.
const { Networking } = jest.requireActual('react-native');
const FILE = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

/** Returns the request that React Native's `XMLHttpRequest` hands to the native module. */
async function captureUploadRequest() {
  const http = createHttpClient('http://127.0.0.1', createAppStore());
  const tokens = { getAccessToken: async () => 'token' } as TokenManager;
  const sendRequest = jest.fn().mockImplementation(http.stop);
  Networking.sendRequest = sendRequest;

  const image = { uri: FILE.uri, formDataPart: FILE as unknown as Blob };
  await Promise.allSettled([createApiClient(http, tokens).uploadPhoto('face', image)]);

  const [, , , headers, body] = sendRequest.mock.lastCall ?? [];
  return { headers, body };
}

// Both native modules add `multipart/form-data` with its boundary, and Android fails the request
// if it carries Axios's default type, `application/x-www-form-urlencoded`.
it('leaves the content type of a photo upload to the native module', async () => {
  const { headers } = await captureUploadRequest();

  expect(Object.keys(headers).sort()).toEqual(['accept', 'accept-language', 'authorization']);
});

it('hands a photo to the native module as a file part', async () => {
  const { body } = await captureUploadRequest();

  expect(body.getParts()).toMatchObject([{ fieldName: 'photo', ...FILE }]);
});
