import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatScreenFrame, type Chat } from '@features/messages';
import { summaryOfCard, useCardKinds, type CardFormProps } from '@shared/cards/cardKind';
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
import { useSession } from '@shared/session/useSession';

import { useSplitForm } from '../hooks/useSplitForm';
import { formatPaise } from '../store/splits';

export function NewSplitScreen({ chatId, source }: CardFormProps): ReactNode {
  const { t } = useTranslation();
  const kinds = useCardKinds();
  const title = source ? summaryOfCard(kinds, source, t).text : '';

  return (
    <ChatScreenFrame chatId={chatId}>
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
      <Header title={t('cards.split.start')} />

      <ScrollBody>
        <FormField
          control={control}
          name="amount"
          label={t('cards.split.amount')}
          prefix="₹"
          inputMode="decimal"
          autoFocus
        />
        <FormField control={control} name="title" label={t('cards.split.title')} />
        <FormField
          control={control}
          name="upi_id"
          label={t('cards.split.upiId')}
          hint={t('cards.split.upiIdHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />

        <Section title={t('cards.split.people')}>
          <RowGroup>
            {people.map(({ profile }) => {
              const share = shares.find(({ profile_id }) => profile_id === profile.id);

              return (
                <ChoiceRow
                  role="checkbox"
                  key={profile.id}
                  title={profile.id === memberId ? t('messages.you') : profile.display_name}
                  subtitle={share?.paise ? formatPaise(share.paise) : undefined}
                  leading={<Avatar of={profile} size="small" />}
                  isChosen={share !== undefined}
                  onPress={() => toggle(profile.id)}
                />
              );
            })}
          </RowGroup>
        </Section>
        <Note>{t('cards.split.noMoneyMoved')}</Note>
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t('cards.split.send')}
          isBusy={isBusy}
          onPress={() => void submit()}
        />
      </Footer>
    </>
  );
}
