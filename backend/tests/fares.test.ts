import { meterFare } from '../src/modules/rides/fares';
import { tariffFor } from '../src/modules/rides/tariffs';
import { minutesToDrive } from '../src/modules/rides/traffic';

const NOON = 12;

function fare(vehicle, area, { km = 10, hour = NOON } = {}) {
  return meterFare(tariffFor(vehicle, area), { km, hour });
}

describe('10 km by day', () => {
  test.each([
    ['Bengaluru', 'auto', '36 + 8 × 18', 180],
    ['Bengaluru', 'cab', '100 + 6 × 24', 244],
    ['Chennai', 'auto', '50 + 8.2 × 18', 198],
    ['Delhi', 'auto', '30 + 8.5 × 11', 124],
    ['Delhi', 'cab', '40 + 9 × 20', 220],
    ['Hyderabad', 'auto', '(20 + 8.4 × 11) × 1.05¹³', 212],
    ['Kochi', 'auto', '30 + 8.5 × 15', 158],
    ['Kochi', 'cab', '200 + 5 × 18', 290],
    ['Kolkata', 'cab', '(30 + 8 × 15) × 1.25 × 1.05⁹', 291],
    ['Mumbai', 'auto', '26 + 8.5 × 17.14', 172],
    ['Mumbai', 'cab', '31 + 8.5 × 22.72', 224],
    ['Pune', 'auto', '25 + 8.5 × 17', 170],
    ['Pune', 'cab', '37 + 8.5 × 25', 250],
  ])('in %s by %s costs %s = ₹%d', (city, vehicle, _sum, rupees) => {
    expect(fare(vehicle, { market: city })).toBe(rupees);
  });

  test('in Maharashtra by bike costs 15 + 8.5 × 10.27 = ₹102', () => {
    expect(fare('bike', { market: 'Pune', state: 'Maharashtra' })).toBe(102);
  });

  test.each([
    ['bike', '25 + 8 × 9', 97],
    ['auto', '30 + 8.5 × 15', 158],
    ['cab', '100 + 7 × 21', 247],
    ['pool', '30 + 7 × 6', 72],
  ])('where there is no tariff by %s costs %s = ₹%d', (vehicle, _sum, rupees) => {
    expect(fare(vehicle, { state: 'Bihar' })).toBe(rupees);
  });
});

test.each([
  ['Bengaluru', 'auto', 270, [0, 1, 2, 3, 4, 22, 23]],
  ['Bengaluru', 'cab', 268, [0, 1, 2, 3, 4, 5]],
  ['Chennai', 'auto', 296, [0, 1, 2, 3, 4, 23]],
  ['Delhi', 'auto', 154, [0, 1, 2, 3, 4, 23]],
  ['Hyderabad', 'auto', 318, [0, 1, 2, 3, 4, 23]],
  ['Kochi', 'auto', 236, [0, 1, 2, 3, 4, 22, 23]],
  ['Mumbai', 'auto', 215, [0, 1, 2, 3, 4]],
  ['Pune', 'auto', 212, [0, 1, 2, 3, 4]],
])('10 km in %s by %s costs ₹%d in the hours %j', (city, vehicle, rupees, nightHours) => {
  const hours = [...Array(24).keys()];

  expect(hours.filter(hour => fare(vehicle, { market: city }, { hour }) === rupees)).toEqual(
    nightHours,
  );
});

test('a short hop costs the minimum fare', () => {
  expect(fare('auto', { market: 'Bengaluru' }, { km: 0.5 })).toBe(36);
});

test('10 km in Bengaluru takes 40 minutes at 6 pm', () => {
  expect(minutesToDrive(10, { city: 'Bengaluru' }, 18)).toBe(40);
});

test('the same drive is quicker in Delhi', () => {
  expect(minutesToDrive(10, { city: 'Delhi' }, 18)).toBe(27);
});

test('a long trip speeds up after its first 15 km', () => {
  expect(minutesToDrive(15 + 35, { city: 'Bengaluru' }, 18)).toBe(60 + 60);
});
