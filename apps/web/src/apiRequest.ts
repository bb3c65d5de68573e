const REQUEST_TIMEOUT_MS = 10_000;

/** Calls the API that served this page. Rejects if it is unreachable or does not answer in time. */
export function fetchFromApi(path: string, options?: RequestInit): Promise<Response> {
  // AbortSignal.timeout() would exclude the iPhones that stop at iOS 15.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return fetch(path, { ...options, signal: controller.signal });
}
