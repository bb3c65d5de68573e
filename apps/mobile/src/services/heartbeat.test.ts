import { SAMPLE_INTERVAL_MS } from '@pertinho/shared';
import { createHeartbeat } from './heartbeat';

jest.useFakeTimers();

function startHeartbeat() {
  const callbacks = { sendProbe: jest.fn(), onTimeout: jest.fn() };
  const heartbeat = createHeartbeat(callbacks);
  heartbeat.recordPacket();
  return { ...callbacks, heartbeat };
}

it('sends no probe while a packet arrives at each sample interval', () => {
  const { heartbeat, sendProbe } = startHeartbeat();

  jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
  heartbeat.recordPacket();
  jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);

  expect(sendProbe).not.toHaveBeenCalled();
});

it('keeps an idle connection that answers its probes', () => {
  const { heartbeat, sendProbe, onTimeout } = startHeartbeat();
  sendProbe.mockImplementation(heartbeat.recordPacket);

  jest.advanceTimersByTime(60_000);

  expect(onTimeout).not.toHaveBeenCalled();
});

it('times out within 10 s of the last packet', () => {
  const { onTimeout } = startHeartbeat();

  jest.advanceTimersByTime(10_000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
