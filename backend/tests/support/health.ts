import { aMember } from './builders';

export const CHECK_IN = { sleep_h: 7.5, mood: 4, energy: 3, water_glasses: 6 };
export const DAY = '2025-03-10';

export function checkIn(member, fields = {}, day = DAY) {
  return member.http.put(`/vitals/${day}`).send({ ...CHECK_IN, ...fields });
}

export function logPeriod(member, fields = {}) {
  return member.http.post('/cycles').send({ start_date: DAY, symptoms: [], ...fields });
}

export function logSymptoms(member, symptoms = ['cramps'], fields = {}) {
  return member.http.put(`/symptoms/${DAY}`).send({ symptoms, ...fields });
}

export function aCycleTracker() {
  return aMember({ cycle_tracking: true });
}

/** A member with one check-in, and one period from 10 to 14 March 2025. */
export async function aMemberWithHealthData() {
  const asha = await aCycleTracker();
  await checkIn(asha).expect(200);
  const { body: log } = await logPeriod(asha, { end_date: '2025-03-14' }).expect(200);

  return { asha, log };
}
