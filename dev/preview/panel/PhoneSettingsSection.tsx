import { useStore } from 'zustand';
import type { PreviewControls } from '../previewControls';

const SWITCHES = [
  { name: 'isNetworkCut', label: 'Cut the network' },
  { name: 'isGpsDegraded', label: 'Degrade GPS' },
  { name: 'isGpsOff', label: 'Turn GPS off' },
  { name: 'isInBackground', label: 'Run in the background' },
  { name: 'isVehicleStopped', label: 'Stop the vehicle' },
] as const;

const PERMISSIONS = [
  {
    name: 'locationPermission',
    label: 'Location',
    options: ['granted', 'undetermined', 'approximate', 'denied'],
  },
  {
    name: 'notificationPermission',
    label: 'Notifications',
    options: ['granted', 'undetermined', 'denied'],
  },
] as const;

export function PhoneSettingsSection({ controls }: { controls: PreviewControls }) {
  const settings = useStore(controls.settings);

  return (
    <section>
      <h2>This phone</h2>
      <div className="preview-grid">
        {SWITCHES.map(({ name, label }) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={({ target }) => controls.settings.setState({ [name]: target.checked })}
            />
            {label}
          </label>
        ))}
        <button onClick={controls.takeDetour}>Take a detour</button>
        {PERMISSIONS.map(({ name, label, options }) => (
          <label key={name}>
            {label}
            <select
              value={settings[name]}
              onChange={({ target }) => controls.settings.setState({ [name]: target.value })}
            >
              {options.map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
      </div>
    </section>
  );
}
