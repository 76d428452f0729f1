// The store listings link to these paths too.
export const LEGAL_PAGE_PATHS = { privacy: '/privacy', terms: '/terms', deleteAccount: '/delete-account' };
