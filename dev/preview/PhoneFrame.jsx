import { useRef, useState } from 'react';

import { FakeControls } from './FakeControls';
import { SelectField } from './SelectField';

const DEVICE_SIZES = {
  phone: { width: 390, height: 844 },
  'small phone': { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

/** Loads this page again in an iframe, so that the app's window, dialogs and sheets have the device's size. */
export function PhoneFrame() {
  const frameRef = useRef(null);
  const [deviceName, setDeviceName] = useState('phone');
  // A reload creates new fakes, so it also resets their controls.
  const [loadCount, setLoadCount] = useState(0);

  return (
    <main className="preview">
      <iframe
        ref={frameRef}
        src={window.location.href}
        title="Evenside"
        onLoad={() => setLoadCount(loadCount + 1)}
        {...DEVICE_SIZES[deviceName]}
      />
      <aside>
        <h1>Evenside preview</h1>
        <fieldset>
          <legend>Device</legend>
          <SelectField label="Size" options={Object.keys(DEVICE_SIZES)} onChange={setDeviceName} />
          <button onClick={() => frameRef.current.contentWindow.location.reload()}>Relaunch the app</button>
        </fieldset>
        <FakeControls key={loadCount} getAdapters={() => frameRef.current.contentWindow.previewAdapters} />
        <span>Sign in as active@, trial@ or expired@example.com, or with any other address. The code is 123456.</span>
        <a href={`${import.meta.env.SITE_URL}/join`} rel="noreferrer" target="_blank">
          Open the client’s browser viewer
        </a>
        <span>Keep the viewer in a window of its own: a hidden tab pauses the session.</span>
      </aside>
    </main>
  );
}
