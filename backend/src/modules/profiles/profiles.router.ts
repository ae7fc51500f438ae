import {
  contactMatchSchema,
  handleQuerySchema,
  idParamsSchema,
  profileChangesSchema,
  profileSearchSchema,
  signUpSchema,
} from '@tapri/contract';
import { Router } from 'express';

import type { Context } from '../../context';
import { wholeList } from '../../db/rows';
import { limitPerMember } from '../../middlewares/rateLimit.middleware';
import { acceptTerms } from '../auth/accounts.service';
import {
  changeProfile,
  createProfile,
  getOwnProfile,
  getPublicProfile,
  isHandleAvailable,
  matchContacts,
  searchByHandle,
} from './profiles.service';

/** What someone needs between signing in and having a profile. */
export function profileSetupRouter({ database }: Context): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await request.asMember(getOwnProfile));
  });

  router.post('/me', async (request, response) => {
    const { accepts_terms, ...fields } = signUpSchema.parse(request.body);

    if (accepts_terms) await acceptTerms(database.asOwner, request.session.account_id);
    response.json(await request.asMember(me => createProfile(me, fields)));
  });

  router.get('/handle-status', async (request, response) => {
    const { handle } = handleQuerySchema.parse(request.query);

    response.json({ available: await request.asMember(me => isHandleAvailable(me, handle)) });
  });

  return router;
}

export function profilesRouter({ rateLimits }: Context): Router {
  const router = Router();
  const limitMatches = limitPerMember(rateLimits.contactMatchesPerMember);

  router.patch('/me', async (request, response) => {
    const changes = profileChangesSchema.parse(request.body);

    response.json(await request.asMember(me => changeProfile(me, changes)));
  });

  router.get('/profiles', async (request, response) => {
    const { q } = profileSearchSchema.parse(request.query);

    response.json(wholeList(await request.asMember(me => searchByHandle(me, q))));
  });

  router.get('/profiles/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => getPublicProfile(me, id)));
  });

  router.post('/contacts/match', limitMatches, async (request, response) => {
    const { numbers } = contactMatchSchema.parse(request.body);

    response.json(wholeList(await request.asMember(me => matchContacts(me, numbers))));
  });

  return router;
}
