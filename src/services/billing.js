/**
 * @typedef {object} Purchase
 * @property {string} id
 * @property {'appStore' | 'playStore'} billingPlatform
 * @property {string} purchaseToken The proof that the server verifies with the store.
 * @property {boolean} isFinished Whether the server has accepted the purchase.
 */

/**
 * The device's store. It supplies purchases; only the server turns one into an entitlement. Every promise rejects
 * with a `BillingError`.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ planId: string, price: string }[]>} getOffers Localized prices, in `PLAN_IDS` order.
 * @property {(planId: string, accountId: string) => Promise<Purchase>} purchase
 * @property {() => Promise<Purchase | null>} restore May ask the user to sign in to the store.
 * @property {() => Promise<Purchase | null>} getEntitlement The store account's purchase. Never shows a prompt.
 * @property {(purchase: Purchase) => Promise<void>} finishPurchase Until this call, the store keeps it unfinished.
 * @property {(listener: () => void) => () => void} subscribe Reports a purchase that completes outside `purchase`.
 *   Takes one listener at a time.
 */

export const PLAN_IDS = ['monthly', 'yearly'];

export class BillingError extends Error {
  /** @param {'pending' | 'cancelled' | 'unavailable' | 'failed'} code Why the store returned no result. */
  constructor(code, options) {
    super(`The store request ended with code ${code}`, options);
    this.name = 'BillingError';
    this.code = code;
  }
}
