import type { FareBasis, Vehicle } from '@tapri/contract';

import type { Area } from './areas';

export interface Tariff {
  basis: FareBasis;
  /** The least that a ride costs, and how far that goes. */
  minimum: { rupees: number; km: number };
  perKm: number;
  /** A share added from one hour of India's clock until another. */
  night?: { extra: number; from: number; until: number };
  /** When an official tariff took effect. */
  since?: string;
}

type Tariffs = Partial<Record<Vehicle, Tariff>>;

/** A cab is the smallest air-conditioned class, which is what the apps send unless asked. */
const CITY_TARIFFS: Record<string, Tariffs> = {
  Bengaluru: {
    auto: {
      basis: 'official',
      since: '2025-08',
      minimum: { rupees: 36, km: 2 },
      perKm: 18,
      night: { extra: 0.5, from: 22, until: 5 },
    },
    cab: {
      basis: 'official',
      since: '2024-02',
      minimum: { rupees: 100, km: 4 },
      perKm: 24,
      night: { extra: 0.1, from: 0, until: 6 },
    },
  },
  Chennai: {
    // The drivers' unions' rate, charged in place of the official ₹25 and ₹12 of 2013.
    auto: {
      basis: 'drivers',
      minimum: { rupees: 50, km: 1.8 },
      perKm: 18,
      night: { extra: 0.5, from: 23, until: 5 },
    },
  },
  Delhi: {
    auto: {
      basis: 'official',
      since: '2023-01',
      minimum: { rupees: 30, km: 1.5 },
      perKm: 11,
      night: { extra: 0.25, from: 23, until: 5 },
    },
    cab: { basis: 'official', since: '2023-01', minimum: { rupees: 40, km: 1 }, perKm: 20 },
  },
  Hyderabad: {
    auto: {
      basis: 'adjusted',
      since: '2014',
      minimum: { rupees: 20, km: 1.6 },
      perKm: 11,
      night: { extra: 0.5, from: 23, until: 5 },
    },
  },
  Kochi: {
    auto: {
      basis: 'official',
      since: '2022-05',
      minimum: { rupees: 30, km: 1.5 },
      perKm: 15,
      night: { extra: 0.5, from: 22, until: 5 },
    },
    cab: { basis: 'official', since: '2022-05', minimum: { rupees: 200, km: 5 }, perKm: 18 },
  },
  Kolkata: {
    // ₹30 and ₹15, with a quarter more for air conditioning.
    cab: { basis: 'adjusted', since: '2018', minimum: { rupees: 37.5, km: 2 }, perKm: 18.75 },
  },
  Mumbai: {
    auto: {
      basis: 'official',
      since: '2025-02',
      minimum: { rupees: 26, km: 1.5 },
      perKm: 17.14,
      night: { extra: 0.25, from: 0, until: 5 },
    },
    cab: { basis: 'official', since: '2025-02', minimum: { rupees: 31, km: 1.5 }, perKm: 22.72 },
  },
  Pune: {
    auto: {
      basis: 'official',
      since: '2022-09',
      minimum: { rupees: 25, km: 1.5 },
      perKm: 17,
      night: { extra: 0.25, from: 0, until: 5 },
    },
    cab: { basis: 'official', since: '2025-05', minimum: { rupees: 37, km: 1.5 }, perKm: 25 },
  },
};

const STATE_TARIFFS: Record<string, Tariffs> = {
  Maharashtra: {
    bike: { basis: 'official', since: '2025-09', minimum: { rupees: 15, km: 1.5 }, perKm: 10.27 },
  },
};

const DEFAULT_TARIFFS: Record<Vehicle, Tariff> = {
  bike: { basis: 'assumed', minimum: { rupees: 25, km: 2 }, perKm: 9 },
  auto: { basis: 'assumed', minimum: { rupees: 30, km: 1.5 }, perKm: 15 },
  cab: { basis: 'assumed', minimum: { rupees: 100, km: 3 }, perKm: 21 },
  pool: { basis: 'assumed', minimum: { rupees: 30, km: 3 }, perKm: 6 },
};

export function tariffFor(vehicle: Vehicle, { market, state }: Area): Tariff {
  const ofCity = CITY_TARIFFS[market];
  const ofState = state ? STATE_TARIFFS[state] : undefined;

  return ofCity?.[vehicle] ?? ofState?.[vehicle] ?? DEFAULT_TARIFFS[vehicle];
}
