import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@shared/components/Screen';
import type { ScreenProps } from '@shared/navigation/routes';
import { useBottomSpace } from '@shared/navigation/useBottomSpace';

import { EndedCall } from '../components/EndedCall';
import { OngoingCall } from '../components/OngoingCall';
import { Ringer } from '../components/Ringer';
import { useCallState, useRing } from '../hooks/useCallEngine';

/** A call from its first ring to its last word. Going back only puts it away. */
export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactNode {
  const paddingBottom = useBottomSpace();
  const isFocused = useIsFocused();
  const ring = useRing();
  const current = useCallState(state => state.current);
  const isEmpty = !ring && !current;

  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  const CurrentCall = current?.ending ? EndedCall : OngoingCall;

  return (
    <Screen>
      <View className="flex-1 gap-3 px-4 pt-3" style={{ paddingBottom }}>
        {ring ? <Ringer call={ring} /> : current && <CurrentCall current={current} />}
      </View>
    </Screen>
  );
}
