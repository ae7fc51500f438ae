import type { Call } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';

import { faceOf } from '../store/selectors';
import { Tint } from './Tint';

interface Props {
  /** Null for a call that never started. */
  call: Call | null;
  line: string;
}

/** Who a call is with, and one line about it, in the middle of the screen. */
export function CallPortrait({ call, line }: Props): ReactNode {
  if (!call) {
    return (
      <View className="flex-1 items-center justify-center gap-5 rounded-card bg-surface px-4">
        <IconBadge icon="call-end" color="danger" size={72} />
        <Text role="alert" variant="title" className="text-center">
          {line}
        </Text>
      </View>
    );
  }

  const face = faceOf(call);

  return (
    <Tint of={face}>
      <Avatar of={face} size="large" />
      <View className="gap-2 self-stretch px-4 pt-6">
        <Text role="heading" variant="display" numberOfLines={3} className="text-center">
          {face.display_name}
        </Text>
        <Text role="alert" color="secondary" className="text-center">
          {line}
        </Text>
      </View>
    </Tint>
  );
}
