import { useRef, useState } from 'react';

import { FakeControls } from './FakeControls';
import { getFontScale, setFontScale } from './fontScale';
import { SelectField } from './SelectField';

const DEVICE_SIZES = {
  phone: { width: 390, height: 844 },
  'small phone': { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

const FONT_SCALES = [1, 1.2, 1.4, 2];

/** Loads this page again in an iframe, so that the app's window, dialogs and sheets have the device's size. */
export function PhoneFrame() {
  const frameRef = useRef(null);
  const [deviceName, setDeviceName] = useState('phone');
  // A reload creates new fakes, so it also resets their controls.
  const [loadCount, setLoadCount] = useState(0);

  const relaunchApp = () => frameRef.current.contentWindow.location.reload();

  const changeFontScale = (fontScale) => {
    setFontScale(fontScale);
    relaunchApp();
  };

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
          <SelectField
            defaultValue={getFontScale()}
            label="Text size"
            options={FONT_SCALES}
            onChange={changeFontScale}
          />
          <button onClick={relaunchApp}>Relaunch the app</button>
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
