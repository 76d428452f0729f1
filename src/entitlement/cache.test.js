import { getCachedStatus, getRemainingTrialDays } from '@/entitlement/cache';

function getStatusAt(deviceTime, entitlement) {
  return getCachedStatus({ entitlement, verifiedAtMs: Date.parse('2027-03-10T12:00Z') }, Date.parse(deviceTime));
}

describe('getCachedStatus', () => {
  const subscription = { status: 'active', expiresAt: '2028-01-01T00:00:00Z' };
  const trial = { status: 'trial', expiresAt: '2027-03-12T12:00:00Z' };

  it.each([
    ['on day 6', '2027-03-16T12:00Z', 'active'],
    ['after exactly 7 days', '2027-03-17T12:00Z', 'active'],
    ['1 ms after 7 days', '2027-03-17T12:00:00.001Z', 'unverified'],
    ['on day 8', '2027-03-18T12:00Z', 'unverified'],
    ['with the clock set back by exactly a day', '2027-03-09T12:00Z', 'active'],
    ['with the clock set back by more than a day', '2027-03-09T11:59Z', 'unverified'],
  ])('reports a subscription %s (%s) as %s', (_description, deviceTime, expected) => {
    expect(getStatusAt(deviceTime, subscription)).toBe(expected);
  });

  it('keeps a subscription active past expiresAt', () => {
    expect(getStatusAt('2027-03-13T08:00Z', { ...subscription, expiresAt: '2027-03-11T03:00:00Z' })).toBe('active');
  });

  it('ends a trial at expiresAt', () => {
    expect(getStatusAt('2027-03-12T11:59Z', trial)).toBe('trial');
    expect(getStatusAt('2027-03-12T12:00Z', trial)).toBe('expired');
  });

  it('does not report expiry from an expired cache', () => {
    expect(getStatusAt('2027-03-18T12:00Z', trial)).toBe('unverified');
  });

  it('keeps an expired status when the clock is set back before expiresAt', () => {
    expect(getStatusAt('2027-03-10T01:00Z', { status: 'expired', expiresAt: '2027-03-10T06:00:00Z' })).toBe('expired');
  });

  it('reports an empty cache as unverified', () => {
    expect(getCachedStatus({ entitlement: null, verifiedAtMs: null }, 0)).toBe('unverified');
  });
});

describe('getRemainingTrialDays', () => {
  it.each([
    ['2027-03-10T11:58Z', 7],
    ['2027-03-12T18:00Z', 5],
    ['2027-03-17T11:59Z', 1],
  ])('at %s returns %i', (deviceTime, expected) => {
    expect(getRemainingTrialDays({ expiresAt: '2027-03-17T12:00:00Z' }, Date.parse(deviceTime))).toBe(expected);
  });
});
