import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createErrorFinder, ErrorFinderContext } from '../hooks/useErrorFinder';
import { OfflineStrip } from './OfflineStrip';

interface Props {
  /** Drawn behind everything, the status bar included. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Its content stays clear of the notch and the keyboard. */
export function Screen({ backdrop, children }: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const [errorFinder] = useState(createErrorFinder);

  return (
    <View className="flex-1 bg-ground">
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <OfflineStrip />
        <ErrorFinderContext value={errorFinder}>{children}</ErrorFinderContext>
      </KeyboardAvoidingView>
    </View>
  );
}
