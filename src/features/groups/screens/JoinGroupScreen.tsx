import { useIsFocused } from '@react-navigation/native';
import { MAX_GROUP_MEMBERS, type InvitedGroup } from '@tapri/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useChatState } from '@features/messages';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { HeroCard } from '@shared/components/HeroCard';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useAppNavigation, type ScreenProps } from '@shared/navigation/routes';

import { GroupPortrait } from '../components/GroupTitle';
import { useGroupChange } from '../hooks/useGroupChange';
import { useInvitedGroup } from '../hooks/useGroupLink';
import { linkService } from '../services/linkService';

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactNode {
  const { code } = route.params;
  const { t } = useTranslation();
  const query = useInvitedGroup(code);

  return (
    <Screen>
      <Header />

      <QueryView query={query} skeleton="rows">
        {group =>
          group ? (
            <Invitation code={code} group={group} />
          ) : (
            <EmptyState
              icon="link-off"
              title={t('groups.joining.dead')}
              hint={t('groups.joining.deadHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Invitation({ code, group }: { code: string; group: InvitedGroup }): ReactNode {
  const { t } = useTranslation();
  const change = useGroupChange();
  const step = stepInto(group);

  useOpenOnceJoined(group.id);

  return (
    <>
      <ScrollBody>
        <HeroCard>
          <View className="items-center gap-3 py-6">
            <Text variant="overline" color="secondary">
              {t('groups.joining.invited')}
            </Text>
            <GroupPortrait id={group.id} title={group.title}>
              {group.photo !== null && (
                <Image aria-hidden source={{ uri: group.photo }} style={StyleSheet.absoluteFill} />
              )}
            </GroupPortrait>
            <Text color="secondary">{t('groups.members', { count: group.member_count })}</Text>
          </View>
        </HeroCard>
        <Note>{t(`groups.joining.${step}.note`)}</Note>
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t(`groups.joining.${step}.label`)}
          disabled={step === 'wait' || step === 'full'}
          isBusy={change.isPending}
          onPress={() => change.mutate(api => linkService.join(api, code))}
        />
      </Footer>
    </>
  );
}

function stepInto(group: InvitedGroup): 'join' | 'ask' | 'wait' | 'full' {
  if (group.member_count >= MAX_GROUP_MEMBERS) return 'full';
  if (!group.needs_approval) return 'join';

  return group.has_asked ? 'wait' : 'ask';
}

/** It also covers someone who was in the group already, or whom an admin lets in while they wait. */
function useOpenOnceJoined(conversationId: string): void {
  const navigation = useAppNavigation();
  const isOnTop = useIsFocused();
  const isMember = useChatState(({ chats }) => conversationId in chats);

  useEffect(() => {
    if (!isMember || !isOnTop) return;

    navigation.popTo('Tabs', { screen: 'Chats' });
    navigation.navigate('Conversation', { conversationId });
  }, [isMember, isOnTop, navigation, conversationId]);
}
