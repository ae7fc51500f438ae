import { placeSearchSchema, pointQuerySchema, pointSchema } from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { wholeList } from '../../db/rows';
import { Refusal } from '../../errors';
import { createPlaceFinder } from './places.service';

export function placesRouter({ extraPlaces = [] }: Context): Router {
  const router = Router();
  const finder = createPlaceFinder(extraPlaces);

  router.get('/places', (request, response) => {
    const { q, ...near } = placeSearchSchema.parse(request.query);

    response.json(wholeList(finder.search(q, pointSchema.safeParse(near).data)));
  });

  router.get('/places/nearest', (request, response) => {
    const place = finder.nearest(pointQuerySchema.parse(request.query));
    if (!place) throw new Refusal('not_found');

    response.json(place);
  });

  return router;
}
