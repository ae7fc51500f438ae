import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCallEngine, useCallState, useRing } from '@features/calls';
import { useIsInFront } from '@shared/device/useDevice';
import { useAppNavigation, type Routes } from '@shared/navigation/routes';
import { useCurrentRoute } from '@shared/navigation/useCurrentRoute';

import { SCREENS, type Screen } from '../engine/screens';
import { useNotifier } from './useNotifier';

/** Tells the notifier which chat is being read. */
export function useReportChatOnScreen(): void {
  const notifier = useNotifier();
  const isInFront = useIsInFront();
  const chatId = useCurrentRoute(chatIdOf);

  useEffect(() => {
    notifier.setChatOnScreen(isInFront ? chatId : null);
    return () => notifier.setChatOnScreen(null);
  }, [notifier, isInFront, chatId]);
}

/** A permission prompt after Accept takes the app out of the front, which must not ring again. */
export function useReportAnsweredCall(): void {
  const notifier = useNotifier();
  const callId = useCallState(state => state.current?.call?.id);

  useEffect(() => {
    if (callId) notifier.stopRinging(callId);
  }, [notifier, callId]);
}

/** Acts on a pressed notification, once the app is in front. */
export function useFollowPresses(): void {
  const { store } = useNotifier();
  const navigation = useAppNavigation();
  const calls = useCallEngine();
  const ring = useRing();
  const isInFront = useIsInFront();
  const press = useStore(store, state => state.press);

  useEffect(() => {
    if (!press || !isInFront) return;

    if (press.action === 'accept') {
      // After a cold start, the press waits for the server to say that the call still rings.
      if (ring?.id !== press.id) return;
      calls.enter(ring);
    }

    const screen = SCREENS[press.kind]?.(press.id);
    if (screen) navigation.dispatch(actionThatOpens(screen, navigation.getState()?.routes));
    store.setState({ press: null });
  }, [store, navigation, calls, ring, isInFront, press]);
}

/** Another chat opens on top of the one that is open, which may hold a voice note or an edit. */
function actionThatOpens(screen: Screen, stack: Route<string>[] = []): NavigationAction {
  const chatId = chatIdOf(screen);

  return chatId && chatId !== chatIdOf(stack.findLast(chatIdOf))
    ? StackActions.push(screen.name, screen.params)
    : CommonActions.navigate(screen.name, screen.params, { pop: true });
}

function chatIdOf(route: Pick<Route<string>, 'name' | 'params'> | undefined): string | null {
  return route?.name === 'Conversation'
    ? (route.params as Routes['Conversation']).conversationId
    : null;
}
