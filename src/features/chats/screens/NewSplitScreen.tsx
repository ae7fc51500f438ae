import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@shared/components/Avatar';
import { Button } from '@shared/components/Button';
import { ChoiceRow } from '@shared/components/ChoiceRow';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import type { ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { ChatScreenFrame } from '../components/ChatScreenFrame';
import { useSplitForm } from '../hooks/composer/useSplitForm';
import type { Chat } from '../store/chat';
import { formatPaise } from '../store/splits';

export function NewSplitScreen({ route }: ScreenProps<'NewSplit'>): ReactNode {
  const { conversationId, title = '' } = route.params;

  return (
    <ChatScreenFrame chatId={conversationId}>
      {chat => <SplitForm chat={chat} title={title} />}
    </ChatScreenFrame>
  );
}

function SplitForm({ chat, title }: { chat: Chat; title: string }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { control, people, shares, toggle, submit, isBusy } = useSplitForm(chat, title);

  return (
    <>
      <Header title={t('chats.split.start')} />

      <ScrollBody>
        <FormField
          control={control}
          name="amount"
          label={t('chats.split.amount')}
          prefix="₹"
          inputMode="decimal"
          autoFocus
        />
        <FormField control={control} name="title" label={t('chats.split.title')} />
        <FormField
          control={control}
          name="upi_id"
          label={t('chats.split.upiId')}
          hint={t('chats.split.upiIdHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />

        <Section title={t('chats.split.people')}>
          <RowGroup>
            {people.map(({ profile }) => {
              const share = shares.find(({ profile_id }) => profile_id === profile.id);

              return (
                <ChoiceRow
                  role="checkbox"
                  key={profile.id}
                  title={profile.id === memberId ? t('chats.you') : profile.display_name}
                  subtitle={share?.paise ? formatPaise(share.paise) : undefined}
                  leading={<Avatar of={profile} size="small" />}
                  isChosen={share !== undefined}
                  onPress={() => toggle(profile.id)}
                />
              );
            })}
          </RowGroup>
        </Section>
        <Note>{t('chats.split.noMoneyMoved')}</Note>
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t('chats.split.send')}
          isBusy={isBusy}
          onPress={() => void submit()}
        />
      </Footer>
    </>
  );
}
