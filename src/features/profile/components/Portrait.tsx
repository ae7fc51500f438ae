import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Text } from '@shared/components/Text';

// In large type, a longer word would break in two on a narrow phone.
const LONG_WORD = /\S{15}/;

export function Portrait({ profile }: { profile: PublicProfile & { bio?: string } }): ReactNode {
  return (
    <View className="items-center gap-1">
      <Avatar of={profile} size="large" />
      <Text
        role="heading"
        variant={LONG_WORD.test(profile.display_name) ? 'title' : 'display'}
        className="max-w-full pt-3 text-center"
      >
        {profile.display_name}
      </Text>
      <Text color="secondary">@{profile.handle}</Text>
      {Boolean(profile.bio) && <Text className="max-w-full pt-1 text-center">{profile.bio}</Text>}
    </View>
  );
}
