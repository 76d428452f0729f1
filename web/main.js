import { PATHS } from './paths';
import { renderPage } from './renderPage';
import { getRoute } from './routes';

const path = window.location.pathname.replace(/(.)\/$/, '$1');

// Reached with a trailing slash, or on a host that does not serve join.html at /join.
if (path === PATHS.join) {
  window.location.replace(`/join.html${window.location.hash}`);
} else {
  renderPage(getRoute(path));
}
