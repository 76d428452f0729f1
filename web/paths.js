import { LEGAL_PAGE_PATHS } from '@/utils/legalPages';

export const PATHS = { tool: '/', join: '/join', ...LEGAL_PAGE_PATHS };
