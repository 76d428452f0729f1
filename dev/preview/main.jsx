import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import '../../web/base.css';
import '../../web/fonts/fonts.css';
import { createPreviewAdapters } from './adapters';
import { PhoneFrame } from './PhoneFrame';
import './preview.css';

// Wider than a tablet in landscape.
const DESKTOP_MIN_WIDTH = 1200;

const root = createRoot(document.getElementById('root'));

if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
  root.render(<PhoneFrame />);
} else {
  // Tests set `previewConfig` before the page loads. They and the frame's controls drive `previewAdapters`.
  window.previewAdapters = createPreviewAdapters({
    apiUrl: import.meta.env.API_URL,
    siteUrl: import.meta.env.SITE_URL,
    ...window.previewConfig,
  });
  root.render(<App adapters={window.previewAdapters} />);
}
