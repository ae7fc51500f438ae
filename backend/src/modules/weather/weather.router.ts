import { pointQuerySchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { createWeatherReader } from './weather.service';

export function weatherRouter(context: Context): Router {
  const router = Router();
  const weatherAt = createWeatherReader(context);

  router.get('/weather', async (request, response) => {
    response.json(await weatherAt(pointQuerySchema.parse(request.query)));
  });

  return router;
}
