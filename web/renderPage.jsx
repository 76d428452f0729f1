import { createRoot } from 'react-dom/client';

import { createBrowserAdapters } from './adapters';
import './base.css';
import './fonts/fonts.css';
import { initSiteLanguage } from './language';
import { Site } from './Site';
import './site.css';

/** Renders the element that `loadPage` returns or resolves to, once `namespaces` of one language have loaded. */
export async function renderPage({ loadPage, namespaces, titleKey }) {
  const [page] = await Promise.all([loadPage(), initSiteLanguage(namespaces)]);

  createRoot(document.getElementById('root')).render(
    <Site adapters={createBrowserAdapters(import.meta.env.SITE_CONFIG)} titleKey={titleKey}>
      {page}
    </Site>,
  );
}
