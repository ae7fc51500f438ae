import type { Bulletin, Language, Translated } from '@tapri/contract';
import { desc } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { daysFromNow } from '../../db/columns';
import { firstOrNotFound } from '../../db/rows';
import { logAction, type Official } from '../moderation/actions.service';
import type { Action } from '../moderation/actions.tables';
import { bulletins } from './bulletins.tables';

export async function listBulletins(me: Actor, language: Language): Promise<Bulletin[]> {
  const rows = await me.db.select().from(bulletins).orderBy(desc(bulletins.created_at));

  return rows.map(({ id, text }) => ({ id, text: text[language] }));
}

export async function postBulletin(
  official: Official,
  text: Translated,
  days: number,
): Promise<Action> {
  const { id, expires_at } = await official.db
    .insert(bulletins)
    .values({ text, expires_at: daysFromNow(days) })
    .returning()
    .then(firstOrNotFound);

  return logAction(official, {
    kind: 'notice',
    target_id: id,
    reason: text.en,
    ends_at: expires_at,
  });
}
