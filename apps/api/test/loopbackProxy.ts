import { onTestFinished } from 'vitest';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

/** Starts a TCP proxy to `targetPort` on this machine. It stops when the current test finishes. */
export async function startLoopbackProxy(targetPort: number): Promise<TcpProxy> {
  const proxy = await startTcpProxy(targetPort);
  onTestFinished(proxy.close);
  return proxy;
}
