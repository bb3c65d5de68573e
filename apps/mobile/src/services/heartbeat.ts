// Longer than the sample interval, so that the traffic of a ride makes probes unnecessary.
const IDLE_TIMEOUT_MS = 6_500;
const PROBE_TIMEOUT_MS = 3_000;

/** Detects a dead link: probes the server after a silence, and times out if nothing arrives. */
export function createHeartbeat(options: { sendProbe(): void; onTimeout(): void }) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function probeServer(): void {
    timer = setTimeout(options.onTimeout, PROBE_TIMEOUT_MS);
    options.sendProbe();
  }

  return {
    recordPacket(): void {
      clearTimeout(timer);
      timer = setTimeout(probeServer, IDLE_TIMEOUT_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
