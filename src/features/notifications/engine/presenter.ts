import type { Call, PushOf, PushPayload, UnreadMessage } from '@tapri/contract';
import { isEqual } from 'es-toolkit';

import { ACTIVITY_SUBJECT, activityNotice } from '@features/activity';
import { callService } from '@features/calls';
import type { Notice, NoticeKind } from '@shared/device/notifications';
import type { Session } from '@shared/session/session';

import {
  chatNotice,
  friendRequestNotice,
  missedCallNotice,
  ringNotice,
  testNotice,
} from './notices';

/** Decides what each push does to the phone's notifications. */
export interface Presenter {
  present(push: PushPayload, chatOnScreen: string | null): Promise<void>;
  /** A call rings as a notification only while the app, with its own ringer, is not in front. */
  refreshRings(): Promise<void>;
  /** The lines of a chat's notification. */
  unreadIn(chatId: string): UnreadMessage[];
}

export function createPresenter({ device, api, log, t }: Session): Presenter {
  const { notifications, lifecycle } = device;
  const rings = new Map<string, { call: Call; endsAt: number }>();
  /** The newest push of each chat. */
  const chats = new Map<string, PushOf<'chat'>>();
  /** By subject, what the member was last shown, and the time of its newest news. */
  const announced = new Map<string, { notice: Notice; newsAt: string }>();

  /** News makes a sound. Anything else only corrects a notification that is still showing. */
  async function announce(notice: Notice, happenedAt?: string): Promise<void> {
    const subject = `${notice.kind} ${notice.id}`;
    const last = announced.get(subject) ?? { notice: null, newsAt: '' };

    if (happenedAt && happenedAt > last.newsAt) {
      announced.set(subject, { notice, newsAt: happenedAt });
      return notifications.show(notice);
    }

    if (isEqual(notice, last.notice)) return;
    announced.set(subject, { ...last, notice });

    const shown = await notifications.listShown();
    if (shown.some(({ kind, id }) => kind === notice.kind && id === notice.id)) {
      await notifications.show({ ...notice, isQuiet: true });
    }
  }

  async function presentChat(push: PushOf<'chat'>, chatOnScreen: string | null): Promise<void> {
    const notice = chatNotice(push, t);
    const news = push.has_news ? push.unread.at(-1) : undefined;
    const isBeingRead = push.conversation_id === chatOnScreen;

    chats.set(push.conversation_id, push);
    if (notice) await notifications.dismiss({ kind: 'group_added', id: push.conversation_id });
    if (notice && !isBeingRead) return announce(notice, news?.sent_at);
    return notifications.dismiss({ kind: 'chat', id: push.conversation_id });
  }

  function presentActivity(push: PushOf<'activity'>): Promise<void> {
    const notice = activityNotice(push, t);
    if (!notice) return notifications.dismiss(ACTIVITY_SUBJECT);

    return announce(notice, push.groups[0]?.created_at);
  }

  async function dropReadLines(
    { conversation_id, last_read_at }: PushOf<'chat_read'>,
    chatOnScreen: string | null,
  ): Promise<void> {
    await notifications.dismiss({ kind: 'group_added', id: conversation_id });

    const chat = chats.get(conversation_id);
    // The lines of a notification from before this launch are not known, so all of it goes.
    if (!chat) return notifications.dismiss({ kind: 'chat', id: conversation_id });

    const unread = chat.unread.filter(({ sent_at }) => sent_at > last_read_at);
    if (unread.length === chat.unread.length) return;

    await presentChat({ ...chat, unread, has_news: false }, chatOnScreen);
  }

  async function refreshRings(): Promise<void> {
    for (const [id, { call, endsAt }] of rings) {
      const timeLeft = endsAt - Date.now();

      if (timeLeft <= 0) await endRing(id);
      else if (lifecycle.getState().isInFront) await notifications.dismiss({ kind: 'ring', id });
      else await ring(call, timeLeft);
    }
  }

  async function ring(call: Call, timeLeft: number): Promise<void> {
    if (!(await notifications.isAllowed())) return;

    await notifications.show(ringNotice(call, timeLeft, t));
    callService.reportRinging(api, call.id).catch(log.failureOf('reporting a ring'));
  }

  function endRing(id: string): Promise<void> {
    rings.delete(id);
    return notifications.dismiss({ kind: 'ring', id });
  }

  async function dismissAll(kind: NoticeKind): Promise<void> {
    for (const subject of await notifications.listShown()) {
      if (subject.kind === kind) await notifications.dismiss(subject);
    }
  }

  return {
    refreshRings,
    unreadIn: chatId => chats.get(chatId)?.unread ?? [],

    present(push, chatOnScreen) {
      switch (push.kind) {
        case 'chat':
          return presentChat(push, chatOnScreen);
        case 'chat_read':
          return dropReadLines(push, chatOnScreen);
        case 'ring':
          rings.set(push.call.id, { call: push.call, endsAt: Date.now() + push.time_left_ms });
          return refreshRings();
        case 'ring_over':
          return endRing(push.call_id);
        case 'missed_call':
          return announce(missedCallNotice(push.call, t), push.call.started_at);
        case 'test':
          return notifications.show(testNotice(t));
        case 'calls_seen':
          return dismissAll('missed_call');
        case 'activity':
          return presentActivity(push);
        case 'friend_request':
          return announce(friendRequestNotice(push, t), push.created_at);
        case 'friend_request_over':
          return notifications.dismiss({ kind: 'friend_request', id: push.profile_id });
      }
    },
  };
}
