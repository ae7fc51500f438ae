import { xorBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toForward, useSendTo } from '@features/messages';
import { shareNoteOf, useCardKinds } from '@shared/cards/cardKind';
import { Avatar } from '@shared/components/Avatar';
import { Button } from '@shared/components/Button';
import { ChoiceRow } from '@shared/components/ChoiceRow';
import { EmptyState } from '@shared/components/EmptyState';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { List } from '@shared/components/List';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { SearchField } from '@shared/components/SearchField';
import { useToast } from '@shared/components/Toast';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { SharedPreview } from '../components/SharedPreview';
import { useDestinations, type Destination } from '../hooks/useDestinations';

const MAX_CHATS = 5;

/** Picks the chats for a clip, a card, forwarded messages or another app's share. */
export function ShareScreen({ route }: ScreenProps<'Share'>): ReactNode {
  const { originals, files, ...content } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const { socket } = useSession();
  const sendTo = useSendTo();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<Destination[]>([]);
  const [phase, setPhase] = useState<'picking' | 'sending' | 'sent'>('picking');
  const destinations = useDestinations(typed);
  const kinds = useCardKinds();
  const cardNote = content.card && shareNoteOf(kinds, content.card, t);
  const recipients = picked.map(({ to }) => to);

  useLeaveWhenSaved({ isStarted: false, isSaved: phase === 'sent' });

  async function send(): Promise<void> {
    setPhase('sending');

    try {
      for (const message of originals?.map(toForward) ?? [{ content }])
        await sendTo(recipients, message, files);
      toast.show(
        socket.isConnected() ? t('sharing.sending', { count: picked.length }) : t('sharing.waits'),
      );
      setPhase('sent');
    } catch (error) {
      toast.showError(error);
      setPhase('picking');
    }
  }

  function toggle(destination: Destination): void {
    const next = xorBy(picked, [destination], ({ id }) => id);

    if (next.length > MAX_CHATS) toast.show(t('sharing.limit', { count: MAX_CHATS }));
    else setPicked(next);
  }

  function renderRow({ item }: { item: Destination }): ReactElement {
    return (
      <ChoiceRow
        role="checkbox"
        title={item.display_name}
        subtitle={item.handle ? `@${item.handle}` : t('sharing.group')}
        leading={<Avatar of={item} />}
        isChosen={picked.some(({ id }) => id === item.id)}
        onPress={() => toggle(item)}
      />
    );
  }

  return (
    <Screen>
      <Header title={t(originals ? 'sharing.forwardTitle' : 'sharing.title')} />
      <View className="gap-3 px-4 pb-2">
        {files && <SharedPreview body={content.body} files={files} />}
        <SearchField label={t('sharing.search')} value={typed} onChangeText={setTyped} />
        {content.post_id && <Note>{t('sharing.clipNote')}</Note>}
        {cardNote !== undefined && <Note>{cardNote}</Note>}
      </View>

      <View className="flex-1">
        <QueryView query={destinations} skeleton="rows">
          {items => (
            <List
              data={items}
              keyExtractor={item => item.id}
              renderItem={renderRow}
              ListEmptyComponent={
                <EmptyState
                  icon="group"
                  title={t(typed.trim() ? 'friends.noSuchFriend' : 'friends.noFriends')}
                  hint={t('friends.noFriendsHint')}
                />
              }
            />
          )}
        </QueryView>
      </View>

      <Footer>
        <Button
          size="large"
          label={t('sharing.send', { count: picked.length })}
          disabled={picked.length === 0}
          isBusy={phase !== 'picking'}
          onPress={() => void send()}
        />
      </Footer>
    </Screen>
  );
}
