import type { Call } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Text } from '@shared/components/Text';

import { faceOf } from '../store/selectors';

/** Who a call is with, and one line about it, in the middle of the screen. */
export function CallPortrait({ call, line }: { call: Call | null; line: string }): ReactNode {
  const face = call && faceOf(call);

  return (
    <View className="flex-1 items-center justify-center gap-2 px-4">
      {face && (
        <>
          <Avatar of={face} size="large" />
          <Text role="heading" variant="display" numberOfLines={3} className="pt-4 text-center">
            {face.display_name}
          </Text>
        </>
      )}
      <Text role="alert" color="secondary" className="text-center">
        {line}
      </Text>
    </View>
  );
}
