import { useStore } from 'zustand';
import type { DeviceCall, PreviewControls } from '../previewControls';

const MAX_ROW_COUNT = 12;

function describeCall(call: DeviceCall): string {
  switch (call.type) {
    case 'notification':
      return `${call.title}: ${call.body}`;
    case 'dialer':
      return call.phone;
    case 'sms':
      return `${call.phones.join(', ')}: ${call.body}`;
    case 'url':
      return call.url;
    case 'navigation':
      return `${call.app} to ${call.target.lat}, ${call.target.lng}`;
    case 'share':
      return call.message;
    case 'settings':
      return call.page;
    case 'haptic':
      return call.pattern;
    case 'keepAwake':
      return call.isActive ? 'on' : 'off';
  }
}

export function DeviceLogSection({ controls }: { controls: PreviewControls }) {
  const { calls } = useStore(controls.deviceLog);

  return (
    <section>
      <h2>Device calls</h2>
      {calls.length === 0 && <p>Notifications, the dialer and the share sheet are logged here.</p>}
      <ul>
        {calls
          .slice(-MAX_ROW_COUNT)
          .reverse()
          .map((call, index) => {
            const description = describeCall(call);
            const url = /https?:\/\/\S+/.exec(description)?.[0];
            return (
              <li key={calls.length - index}>
                <code>{call.type}</code>
                <span>{description}</span>
                {url && (
                  <a href={url} target="_blank" rel="noreferrer">
                    Open
                  </a>
                )}
                {call.type === 'notification' && (
                  <button onClick={() => controls.tapNotification(call.kind)}>Tap</button>
                )}
              </li>
            );
          })}
      </ul>
    </section>
  );
}
