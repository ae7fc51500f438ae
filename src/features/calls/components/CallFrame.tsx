import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@shared/navigation/routes';
import { useCurrentRoute } from '@shared/navigation/useCurrentRoute';

import { useCallState, useRing } from '../hooks/useCallEngine';
import { ongoingCallOf } from '../store/selectors';
import { CurrentCallBar, RingBar } from './CallBar';

/** Sits around the navigator. It opens the call screen, and shows a bar when that is put away. */
export function CallFrame({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const ring = useRing();
  const current = useCallState(state => state.current);
  const isInCall = useCallState(state => ongoingCallOf(state) !== null);
  const isNavigatorReady = useCurrentRoute(route => route !== undefined);
  const isOnScreen = useCurrentRoute(route => route?.name === 'Call');

  const ringId = ring?.id;
  useEffect(() => {
    if (!isNavigatorReady || (!ringId && !isInCall)) return;

    Keyboard.dismiss();
    navigation.navigate('Call', undefined, { pop: true });
  }, [navigation, isNavigatorReady, ringId, isInCall]);

  const bar = ring ? <RingBar call={ring} /> : current && <CurrentCallBar current={current} />;
  const hasBar = bar !== null && !isOnScreen;

  return (
    <View className="flex-1">
      {hasBar && bar}
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
