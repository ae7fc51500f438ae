import {
  CLEARED_AT_HEADER,
  idParamsSchema,
  periodSchema,
  predictNextStart,
  sentCheckInSchema,
  sentSymptomsSchema,
  vitalsDaySchema,
  vitalsRangeSchema,
} from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { addCycleLog, changeCycleLog, deleteCycleLog, listCycleLogs } from './cycles.service';
import { deleteAllCycleLogs, deleteHealthData } from './health.service';
import { listSymptomDays, saveSymptoms } from './symptoms.service';
import { listVitals, saveCheckIn } from './vitals.service';

export function healthRouter(): Router {
  const router = Router();

  router.get('/vitals', async (request, response) => {
    const range = vitalsRangeSchema.parse(request.query);

    response.json(await request.asMember(me => listVitals(me, range)));
  });

  router.put('/vitals/:day', async (request, response) => {
    const { day } = vitalsDaySchema.parse(request.params);
    const checkIn = sentCheckInSchema.parse(request.body);

    response.json(await request.asMember(me => saveCheckIn(me, day, checkIn)));
  });

  router.get('/cycles', async (request, response) => {
    const logs = await request.asMember(listCycleLogs);

    response.json({ ...wholeList(logs), predicted_start: predictNextStart(logs) });
  });

  router.post('/cycles', async (request, response) => {
    const period = periodSchema.parse(request.body);

    response.json(await request.asMember(me => addCycleLog(me, period)));
  });

  router.put('/cycles/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const period = periodSchema.parse(request.body);

    response.json(await request.asMember(me => changeCycleLog(me, id, period)));
  });

  router.delete('/cycles/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    await request.asMember(me => deleteCycleLog(me, id));
    response.sendStatus(204);
  });

  router.get('/symptoms', async (request, response) => {
    response.json(wholeList(await request.asMember(listSymptomDays)));
  });

  router.put('/symptoms/:day', async (request, response) => {
    const { day } = vitalsDaySchema.parse(request.params);
    const sent = sentSymptomsSchema.parse(request.body);

    await request.asMember(me => saveSymptoms(me, day, sent));
    response.sendStatus(204);
  });

  router.delete('/health-data/cycles', async (request, response) => {
    await request.asMember(deleteAllCycleLogs);
    response.sendStatus(204);
  });

  router.delete('/health-data', async (request, response) => {
    response.set(CLEARED_AT_HEADER, await request.asMember(deleteHealthData)).sendStatus(204);
  });

  return router;
}
