import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorFinder } from '../hooks/useErrorFinder';
import { Text } from './Text';

/** What is wrong with a field. The screen scrolls to it when it appears, and at each Save. */
export function FieldError({ children }: { children: string }): ReactNode {
  const finder = useErrorFinder();
  const view = useRef<View>(null);

  useEffect(() => (view.current ? finder?.addError(view.current) : undefined), [finder]);

  return (
    <View ref={view} onLayout={finder?.showFirst}>
      <Text role="alert" variant="detail" color="danger">
        {children}
      </Text>
    </View>
  );
}
