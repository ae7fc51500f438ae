import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatScreenFrame, type Chat } from '@features/messages';
import { summaryOfCard, useCardKinds, type CardFormProps } from '@shared/cards/cardKind';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useSession } from '@shared/session/useSession';
import { formatPaise } from '@shared/utils/money';

import { DivisionFields } from '../components/form/DivisionFields';
import { PayerField } from '../components/form/PayerField';
import { UpiIdField } from '../components/UpiIdField';
import { useSplitForm } from '../hooks/useSplitForm';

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
  const { control, payerId, problem, ...form } = useSplitForm(chat, title);
  const people = sortBy(chat.members, [
    member => member.profile_id !== memberId,
    member => member.profile.display_name,
  ]).map(({ profile }) => ({
    profile,
    name: profile.id === memberId ? t('messages.you') : profile.display_name,
  }));

  return (
    <>
      <Header title={t('bills.form.start')} />

      <ScrollBody>
        <FormField
          control={control}
          name="amount"
          label={t('bills.form.amount')}
          prefix="₹"
          inputMode="decimal"
          autoFocus
        />
        <FormField control={control} name="title" label={t('bills.form.title')} />
        <PayerField people={people} payerId={payerId} onChange={form.setPayerId} />
        {payerId === memberId && <UpiIdField control={control} name="upi_id" />}
        <DivisionFields
          people={people}
          division={form.division}
          shares={form.shares}
          onChange={form.setDivision}
        />
      </ScrollBody>

      <Footer>
        {problem && (
          <Text role="alert" variant="detail" color="danger" className="text-center">
            {t(`bills.form.problems.${problem.kind}`, { amount: formatPaise(problem.paise ?? 0) })}
          </Text>
        )}
        <Button
          size="large"
          label={t('bills.form.send')}
          disabled={problem !== undefined}
          isBusy={form.isBusy}
          onPress={() => void form.submit()}
        />
      </Footer>
    </>
  );
}
