import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LocalPreview } from '@features/media';
import type { Chat } from '@features/messages';
import { Avatar } from '@shared/components/Avatar';
import { LinkedText } from '@shared/components/LinkedText';
import { Text } from '@shared/components/Text';

import { useGroupDetails } from '../hooks/useGroupEdit';

export function GroupTitle({ group }: { group: Chat }): ReactNode {
  const { title, description, photo } = useGroupDetails(group);
  const isStored = typeof photo === 'string';

  return (
    <View className="items-center gap-2">
      <GroupPortrait id={group.id} title={title} avatarUrl={isStored ? photo : null}>
        {photo && !isStored && <LocalPreview file={photo} />}
      </GroupPortrait>
      {description !== '' && (
        <Text className="text-center">
          <LinkedText>{description}</LinkedText>
        </Text>
      )}
    </View>
  );
}

interface PortraitProps {
  id: string;
  title: string;
  avatarUrl?: string | null;
  /** A photo that is not a file on the server. */
  children: ReactNode;
}

export function GroupPortrait({ id, title, avatarUrl, children }: PortraitProps): ReactNode {
  return (
    <View className="items-center gap-3">
      <View>
        <Avatar of={{ id, display_name: title, avatar_url: avatarUrl }} size="large" />
        <View className="absolute inset-0 overflow-hidden rounded-full">{children}</View>
      </View>
      <Text role="heading" variant="display" className="text-center">
        {title}
      </Text>
    </View>
  );
}
