import {
  CLEARED_AT_HEADER,
  cycleLogSchema,
  profileSchema,
  symptomDaySchema,
  timeSchema,
  vitalEntrySchema,
  type CycleLog,
  type Period,
  type SentCheckIn,
  type SentSymptoms,
  type VitalEntry,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { nullIfNotFound } from '@shared/services/apiError';
import { readList } from '@shared/services/lists';

export const healthService = {
  async clearedAt(api: Api): Promise<string | null> {
    const response = await api.get('/me');
    return profileSchema.parse(response.data).health_cleared_at;
  },

  async setCycleTracking(api: Api, cycle_tracking: boolean): Promise<void> {
    await api.patch('/me', { cycle_tracking });
  },

  async entriesFrom(api: Api, from: string): Promise<VitalEntry[]> {
    const response = await api.get('/vitals', { params: { from } });
    return readList(vitalEntrySchema, response.data).items;
  },

  async saveCheckIn(api: Api, day: string, checkIn: SentCheckIn): Promise<VitalEntry> {
    const response = await api.put(`/vitals/${day}`, checkIn);
    return vitalEntrySchema.parse(response.data);
  },

  async cycleLogs(api: Api): Promise<CycleLog[]> {
    const response = await api.get('/cycles');
    return readList(cycleLogSchema, response.data).items;
  },

  async symptomsByDay(api: Api): Promise<Record<string, string[]>> {
    const response = await api.get('/symptoms');
    const { items } = readList(symptomDaySchema, response.data);

    return Object.fromEntries(items.map(({ day, symptoms }) => [day, symptoms]));
  },

  async saveSymptoms(api: Api, day: string, sent: SentSymptoms): Promise<void> {
    await api.put(`/symptoms/${day}`, sent);
  },

  async savePeriod(api: Api, period: Period, id?: string): Promise<CycleLog> {
    const response = await (id ? api.put(`/cycles/${id}`, period) : api.post('/cycles', period));
    return cycleLogSchema.parse(response.data);
  },

  /** A log that is gone already, as after a lost answer, counts as deleted. */
  async deletePeriod(api: Api, id: string): Promise<void> {
    await api.delete(`/cycles/${id}`).catch(nullIfNotFound);
  },

  async deleteAllPeriods(api: Api): Promise<void> {
    await api.delete('/health-data/cycles');
  },

  /** Gives the time of the deletion. */
  async deleteEverything(api: Api): Promise<string> {
    const response = await api.delete('/health-data');
    return timeSchema.parse(response.headers[CLEARED_AT_HEADER]);
  },
};
