import { rideRequestSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { compareRides } from './rides.service';

export function ridesRouter(context: Context): Router {
  const router = Router();

  router.post('/rides/quotes', async (request, response) => {
    response.json(await compareRides(context, rideRequestSchema.parse(request.body)));
  });

  return router;
}
