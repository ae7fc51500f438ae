import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomSpace } from '../navigation/useBottomSpace';

/** The scrolling body of a screen that is not a list. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomSpace();

  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View className="grow gap-4 px-4 pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
