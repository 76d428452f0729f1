export const PLAN_TEXT_KEYS = {
  trial: {
    title: 'paywall:plans.trial.title',
    description: 'paywall:plans.trial.description',
    terms: 'paywall:plans.trial.terms',
    action: 'paywall:actions.startTrial',
  },
  monthly: {
    title: 'paywall:plans.monthly.title',
    description: 'paywall:plans.monthly.description',
    terms: 'paywall:plans.monthly.terms',
    action: 'paywall:actions.subscribe',
  },
  yearly: {
    title: 'paywall:plans.yearly.title',
    description: 'paywall:plans.yearly.description',
    terms: 'paywall:plans.yearly.terms',
    action: 'paywall:actions.subscribe',
  },
};
