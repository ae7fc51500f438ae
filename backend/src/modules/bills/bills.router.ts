import { idParamsSchema, ledgerParamsSchema, upiIdChangeSchema } from '@tapri/contract';
import { Router } from 'express';

import { cursorQuerySchema } from '../../db/cursor';
import { ONE_SNAPSHOT } from '../../db/database';
import { wholeList } from '../../db/rows';
import { getAccounts, getBalances, listOwnBalances, setUpiId } from './balances.service';
import { cancelEntry, pageOfLedger } from './ledger.service';

export function billsRouter(): Router {
  const router = Router();

  router.get('/balances', async (request, response) => {
    response.json(wholeList(await request.asMember(listOwnBalances)));
  });

  router.get('/conversations/:id/balances', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => getBalances(me, id)));
  });

  router.get('/conversations/:id/accounts', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);

    response.json(await request.asMember(me => getAccounts(me, id), ONE_SNAPSHOT));
  });

  router.put('/conversations/:id/upi-id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { upi_id } = upiIdChangeSchema.parse(request.body);

    await request.asMember(me => setUpiId(me, id, upi_id));
    response.sendStatus(204);
  });

  router.get('/conversations/:id/ledger', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { cursor } = cursorQuerySchema.parse(request.query);

    response.json(await request.asMember(me => pageOfLedger(me, id, cursor)));
  });

  router.delete('/conversations/:id/ledger/:entry_id', async (request, response) => {
    const { id, entry_id } = ledgerParamsSchema.parse(request.params);

    await request.asMember(me => cancelEntry(me, id, entry_id));
    response.sendStatus(204);
  });

  return router;
}
