import { createRoot } from 'react-dom/client';

import { createBrowserAdapters } from './adapters';
import './fonts/fonts.css';
import { initSiteLanguage } from './language';
import { getRoute } from './routes';
import { Site } from './Site';
import './site.css';

async function renderRoute({ loadPage, namespaces, titleKey }) {
  const [page] = await Promise.all([loadPage(), initSiteLanguage(namespaces)]);

  createRoot(document.getElementById('root')).render(
    <Site adapters={createBrowserAdapters(import.meta.env.SITE_CONFIG)} titleKey={titleKey}>
      {page}
    </Site>,
  );
}

renderRoute(getRoute(window.location.pathname));
