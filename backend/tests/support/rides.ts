import { RIDE_PROVIDERS } from '../../src/modules/rides/providers';

export const KORAMANGALA = { lat: 12.935, lng: 77.624 };
export const CHURCH_STREET = { lat: 12.975, lng: 77.604 };

// The server logs an error's stack, and a real one would flood the tests' output.
const OUTAGE = Object.assign(new Error(), { stack: 'This provider is down on purpose.' });

export function failing(provider) {
  return { ...provider, quote: () => Promise.reject(OUTAGE) };
}

export function providersWithFailing(name: string) {
  return RIDE_PROVIDERS.map(provider => (provider.name === name ? failing(provider) : provider));
}

export function reportFare(member, fields = {}) {
  const subject = { provider: 'Uber', vehicle: 'auto', city: 'Bengaluru' };

  return member.http
    .put('/rides/fare-report')
    .send({ ...subject, tariff_fare: 100, fare: 150, ...fields });
}
