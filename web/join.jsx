import { JoinPage } from './pages/JoinPage';
import { renderPage } from './renderPage';

renderPage({ loadPage: () => <JoinPage />, namespaces: ['client'], titleKey: 'client:join.title' });
