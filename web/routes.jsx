import { PATHS } from './paths';

function createLegalRoute(page, titleKey) {
  return {
    titleKey,
    namespaces: ['legal'],
    loadPage: () => import('./pages/ArticlePage').then(({ ArticlePage }) => <ArticlePage page={page} />),
  };
}

// Every page is its own chunk, and loads only the translation namespaces that it uses.
const ROUTES = {
  [PATHS.tool]: {
    titleKey: 'site:tool.title',
    namespaces: ['client', 'session'],
    loadPage: () => import('./pages/ToolPage').then(({ ToolPage }) => <ToolPage />),
  },
  [PATHS.privacy]: createLegalRoute('privacy', 'legal:privacy.title'),
  [PATHS.terms]: createLegalRoute('terms', 'legal:terms.title'),
  [PATHS.deleteAccount]: createLegalRoute('deleteAccount', 'legal:deleteAccount.title'),
};

const NOT_FOUND_ROUTE = {
  titleKey: 'site:notFound.title',
  namespaces: [],
  loadPage: () => import('./pages/NotFoundPage').then(({ NotFoundPage }) => <NotFoundPage />),
};

export function getRoute(path) {
  return ROUTES[path] ?? NOT_FOUND_ROUTE;
}
