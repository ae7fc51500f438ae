import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MemberAvatar, useMemberName } from '@features/messages';
import { Text } from '@shared/components/Text';

export interface AnswerGroup {
  label: string;
  profileIds: string[];
}

export function AnswerList({
  chatId,
  groups,
}: {
  chatId: string;
  groups: AnswerGroup[];
}): ReactNode {
  return (
    <View className="gap-4 px-4 pb-3">
      {groups.map(({ label, profileIds }) => (
        <View key={label} className="gap-2">
          <View accessible className="flex-row gap-3">
            <Text variant="strong" className="flex-1">
              {label}
            </Text>
            <Text variant="strong" color="secondary">
              {profileIds.length}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            {profileIds.map(id => (
              <Person key={id} chatId={chatId} profileId={id} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

function Person({ chatId, profileId }: { chatId: string; profileId: string }): ReactNode {
  const name = useMemberName(chatId, profileId);

  return (
    <View className="max-w-full flex-row items-center gap-2 rounded-full bg-raised p-1 pr-3">
      <MemberAvatar chatId={chatId} profileId={profileId} size="tiny" />
      <Text variant="detail" numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}
