import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineStrip } from '@shared/components/OfflineStrip';

/** What `Screen` is to other screens, for controls over a video: taps between them go through. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, { paddingTop: top, left, right }]}
    >
      <OfflineStrip />
      {children}
    </KeyboardAvoidingView>
  );
}
