import { fareReportSchema, rideRequestSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { readCorrections, reportFare } from './reports.service';
import { compareRides } from './rides.service';
import { planTrip } from './trip';

export function ridesRouter(context: Context): Router {
  const router = Router();

  router.post('/rides/quotes', async (request, response) => {
    const trip = planTrip(rideRequestSchema.parse(request.body));
    const corrections = await readCorrections(context.database.asOwner, trip.area.market);

    response.json(await compareRides(context, trip, corrections));
  });

  router.put('/rides/fare-report', async (request, response) => {
    const report = fareReportSchema.parse(request.body);

    await request.asMember(me => reportFare(me, context.rideProviders, report));
    response.status(204).end();
  });

  return router;
}
