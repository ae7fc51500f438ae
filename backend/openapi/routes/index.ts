import type { Route } from '../route';
import { ACCOUNT_ROUTES } from './accounts';
import { CALL_ROUTES } from './calls';
import { CARD_ROUTES } from './cards';
import { CHAT_ROUTES } from './chats';
import { FILE_ROUTES } from './files';
import { GROUP_INVITE_ROUTES } from './groupInvites';
import { HEALTH_ROUTES } from './health';
import { MODERATOR_ROUTES, SAFETY_ROUTES } from './moderation';
import { PAGE_ROUTES } from './pages';
import { PEOPLE_ROUTES } from './people';
import { POST_ROUTES } from './posts';
import { PROBE_ROUTES } from './probes';
import { TILE_ROUTES } from './tiles';

export const ROUTES_BY_TAG: Record<string, Route[]> = {
  Accounts: ACCOUNT_ROUTES,
  People: PEOPLE_ROUTES,
  Chats: CHAT_ROUTES,
  'Group links': GROUP_INVITE_ROUTES,
  'Polls, plans and bills': CARD_ROUTES,
  Files: FILE_ROUTES,
  Calls: CALL_ROUTES,
  Posts: POST_ROUTES,
  Safety: SAFETY_ROUTES,
  Moderators: MODERATOR_ROUTES,
  Vitals: HEALTH_ROUTES,
  Tiles: TILE_ROUTES,
  Pages: PAGE_ROUTES,
  Probes: PROBE_ROUTES,
};
