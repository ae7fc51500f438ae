import express, { type Express, type Router } from 'express';
import helmet from 'helmet';

import { IN_FLIGHT } from './config/inFlight';
import type { Context } from './context';
import { refuseOldApps } from './middlewares/appVersion.middleware';
import { requireProfile, requireSession } from './middlewares/auth.middleware';
import { answerErrors, refuseUnknownRoute } from './middlewares/error.middleware';
import { refuseCrowdedBody, takeTurns } from './middlewares/fairness.middleware';
import { logRequests } from './middlewares/log.middleware';
import { limitPerMember } from './middlewares/rateLimit.middleware';
import { activityRouter } from './modules/activity-list/activity-list.router';
import { appLinksRouter } from './modules/app-links/app-links.router';
import { authRouter } from './modules/auth/auth.router';
import { devicesRouter } from './modules/auth/devices.router';
import { billsRouter } from './modules/bills/bills.router';
import { blocksRouter } from './modules/blocks/blocks.router';
import { bulletinsRouter } from './modules/bulletins/bulletins.router';
import { callsRouter } from './modules/calls/calls.router';
import { cardsRouter } from './modules/cards/cards.router';
import { catchUpRouter } from './modules/catch-up/catch-up.router';
import { closeFriendsRouter } from './modules/close-friends/close-friends.router';
import { conversationsRouter } from './modules/conversations/conversations.router';
import { deletionRouter } from './modules/deletion/deletion.router';
import { exportRouter } from './modules/export/export.router';
import { faithRouter } from './modules/faith/faith.router';
import { friendsRouter } from './modules/friends/friends.router';
import { groupsRouter } from './modules/groups/groups.router';
import { groupInvitesRouter } from './modules/groups/links.router';
import { healthRouter } from './modules/health/health.router';
import { investingRouter } from './modules/investing/investing.router';
import { invitePageRouter } from './modules/invites/invites.router';
import { mediaRouter } from './modules/media/media.router';
import { messagesRouter } from './modules/messages/messages.router';
import { miniAppPagesRouter, miniAppsRouter } from './modules/mini-apps/mini-apps.router';
import { moderationRouter } from './modules/moderation/moderation.router';
import { standingRouter } from './modules/moderation/standing.router';
import { notificationsRouter } from './modules/notifications/notifications.router';
import { deletionPageRouter } from './modules/pages/deletion.router';
import { pagesRouter } from './modules/pages/pages.router';
import { placesRouter } from './modules/places/places.router';
import { postsRouter } from './modules/posts/posts.router';
import { responsesRouter } from './modules/posts/responses.router';
import { presenceRouter } from './modules/presence/presence.router';
import { pricesRouter } from './modules/prices/prices.router';
import { profileSetupRouter, profilesRouter } from './modules/profiles/profiles.router';
import { ridesRouter } from './modules/rides/rides.router';
import { searchRouter } from './modules/search/search.router';
import { starsRouter } from './modules/stars/stars.router';
import { tilesRouter } from './modules/tiles/tiles.router';
import { weatherRouter } from './modules/weather/weather.router';
import { probesRouter } from './probes';

const MAX_BODY_SIZE = '256kb';

export function createApp(context: Context, entryRouters: Router[]): Express {
  const app = express();

  app.set('trust proxy', context.trustedProxies);
  app.set('etag', false);
  app.use(helmet(), logRequests(context.logger), ...entryRouters);
  // This path is kept for an entry's own routes, so the API asks for no token there.
  app.use('/dev', refuseUnknownRoute);
  app.use(refuseOldApps(context), express.json({ limit: MAX_BODY_SIZE }), refuseCrowdedBody);

  // Open to anyone.
  app.use(probesRouter(context));
  app.use(authRouter(context));
  app.use(appLinksRouter(context));
  app.use(pagesRouter(context));
  app.use(deletionPageRouter(context));
  app.use(miniAppPagesRouter());
  app.use(invitePageRouter(context));

  // Open to anyone who has signed in.
  app.use(requireSession(context), limitPerMember(context.rateLimits.requestsPerMember));
  // Files are slow to travel, so they take turns apart from other requests.
  app.use('/media', takeTurns(IN_FLIGHT.files));
  app.use(mediaRouter(context));
  app.use(takeTurns(IN_FLIGHT.requests));
  app.use(profileSetupRouter(context));

  // Open to members.
  app.use(requireProfile);
  // A request walks past every router before its own, and every reconnecting phone makes this one.
  app.use(catchUpRouter(context));
  app.use(profilesRouter(context));
  app.use(devicesRouter(context));
  app.use(exportRouter(context));
  app.use(deletionRouter(context));
  app.use(friendsRouter(context));
  app.use(blocksRouter());
  app.use(presenceRouter());
  app.use(conversationsRouter());
  app.use(groupsRouter());
  app.use(groupInvitesRouter(context));
  app.use(cardsRouter());
  app.use(billsRouter());
  // First, or `/messages/:id` would take "search" for an id.
  app.use(searchRouter());
  app.use(messagesRouter());
  app.use(starsRouter());
  app.use(callsRouter(context));
  app.use(notificationsRouter(context));
  app.use(postsRouter(context));
  app.use(responsesRouter(context));
  app.use(closeFriendsRouter());
  app.use(activityRouter());
  app.use(standingRouter(context));
  app.use(moderationRouter(context));
  app.use(bulletinsRouter());
  app.use(tilesRouter());
  app.use(investingRouter());
  app.use(pricesRouter());
  app.use(faithRouter());
  app.use(miniAppsRouter());
  app.use(placesRouter(context));
  app.use(ridesRouter(context));
  app.use(weatherRouter(context));
  app.use(healthRouter());

  app.use(refuseUnknownRoute, answerErrors(context.logger));

  return app;
}
