import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { memberOf, useChatFace, useChatList, type Chat } from '@features/messages';
import { Avatar } from '@shared/components/Avatar';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';

export function SharedGroups({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const groups = useChatList().data?.filter(
    chat => chat.kind === 'group' && memberOf(chat, profileId),
  );
  if (!groups?.length) return null;

  return (
    <Section title={t('profile.page.sharedGroups')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {groups.map(group => (
          <GroupPill key={group.id} group={group} />
        ))}
      </ScrollView>
    </Section>
  );
}

function GroupPill({ group }: { group: Chat }): ReactNode {
  const navigation = useAppNavigation();
  const { avatar } = useChatFace(group);

  return (
    <Touchable
      onPress={() => navigation.navigate('Conversation', { conversationId: group.id })}
      className="flex-row items-center gap-2 rounded-full bg-surface p-1 pr-4"
    >
      <Avatar of={avatar} size="small" />
      <Text variant="label" numberOfLines={1} className="max-w-48">
        {avatar.display_name}
      </Text>
    </Touchable>
  );
}
