import './panel.css';
import { useState } from 'react';
import type { PreviewControls } from '../previewControls';
import { DeviceLogSection } from './DeviceLogSection';
import { DevServerSections } from './DevServerSections';
import { PhoneSettingsSection } from './PhoneSettingsSection';

/** The app in a phone-sized iframe, so that it measures a phone's window, beside the dev panel. */
export function PreviewFrame() {
  const [controls, setControls] = useState<PreviewControls>();

  return (
    <div className="preview">
      <iframe
        className="preview-phone"
        title="Pertinho"
        src={window.location.href}
        onLoad={({ currentTarget }) => setControls(currentTarget.contentWindow?.pertinhoPreview)}
      />
      <aside className="preview-panel">
        <h1>Pertinho preview</h1>
        <p>Each tab is one phone. Open this address in a new tab for a second user.</p>
        <DevServerSections />
        {controls && (
          <>
            <PhoneSettingsSection controls={controls} />
            <DeviceLogSection controls={controls} />
          </>
        )}
      </aside>
    </div>
  );
}
