import { placeSearchSchema, pointQuerySchema, pointSchema } from '@tapri/contract';
import { Router } from 'express';

import { wholeList } from '../../db/rows';
import { Refusal } from '../../errors';
import { nearestPlace, searchPlaces } from './places.service';

const NEARBY_KM = 30;

export function placesRouter(): Router {
  const router = Router();

  router.get('/places', (request, response) => {
    const { q, ...near } = placeSearchSchema.parse(request.query);

    response.json(wholeList(searchPlaces(q, pointSchema.safeParse(near).data)));
  });

  router.get('/places/nearest', (request, response) => {
    const place = nearestPlace(pointQuerySchema.parse(request.query), NEARBY_KM);
    if (!place) throw new Refusal('not_found');

    response.json(place);
  });

  return router;
}
