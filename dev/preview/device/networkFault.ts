import { previewOptions } from '../previewOptions';
import { settings } from './phoneState';

// A page cannot take itself offline, so `isNetworkCut` acts on the two classes that reach the API.
// Metro's connections are left alone.

function isApiUrl(url: string | URL): boolean {
  return new URL(url, window.location.href).host === new URL(previewOptions.apiUrl).host;
}

window.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: Document | XMLHttpRequestBodyInit | null): void {
    if (settings.getState().isNetworkCut) {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    } else {
      super.send(body);
    }
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!isApiUrl(url)) return;
    const closeIfCut = () => {
      if (settings.getState().isNetworkCut) this.close();
    };
    this.addEventListener('close', settings.subscribe(closeIfCut));
    closeIfCut();
  }
};
