import { formatPhone } from '@pertinho/shared';
import { useEffect, useState } from 'react';
import { TEST_LOGINS } from '../../seed/samplePeople';
import { CONTROL_PORT, type ControlState } from '../../simulator/simulatorSettings';

const CONTROL_URL = `http://127.0.0.1:${CONTROL_PORT}`;
const POLL_INTERVAL_MS = 500;

const SWITCHES = [
  { name: 'isNetworkCut', label: "Cut the drivers' network" },
  { name: 'isGpsDegraded', label: "Degrade the drivers' GPS" },
  { name: 'isPassengerEnabled', label: 'Request rides when I drive' },
] as const;

function postCommand(path: string, body: object = {}): void {
  void fetch(CONTROL_URL + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function useControlState(): ControlState | undefined {
  const [state, setState] = useState<ControlState>();
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${CONTROL_URL}/state`)
        .then((response) => response.json())
        .then(setState, () => setState(undefined));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

/** The test logins, the SMS inbox and the simulator's controls. */
export function DevServerSections() {
  const state = useControlState();
  if (!state) return <p>Waiting for the dev server…</p>;

  return (
    <>
      <section>
        <h2>Test logins and SMS</h2>
        <ul>
          {Object.entries(TEST_LOGINS).map(([role, { phone }]) => (
            <li key={role}>
              <code>{role}</code>
              <span>{formatPhone(phone)}</span>
            </li>
          ))}
          {state.smsMessages.map(({ phone, text }, index) => (
            <li key={index}>
              <code>sms</code>
              <span>
                {formatPhone(phone)}: <strong>{text}</strong>
              </span>
            </li>
          ))}
        </ul>
      </section>
      <section>
        <h2>Simulator</h2>
        <div className="preview-grid">
          {SWITCHES.map(({ name, label }) => (
            <label key={name}>
              <input
                type="checkbox"
                checked={state.settings[name]}
                onChange={({ target }) => postCommand('/settings', { [name]: target.checked })}
              />
              {label}
            </label>
          ))}
          <button onClick={() => postCommand('/detour')}>Send the drivers on a detour</button>
        </div>
      </section>
    </>
  );
}
