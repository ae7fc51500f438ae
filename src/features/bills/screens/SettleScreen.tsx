import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemberName } from '@features/messages';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import type { ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { UpiWays } from '../components/UpiWays';
import { useAccounts } from '../hooks/useAccounts';
import { usePaymentForm } from '../hooks/usePaymentForm';
import { upiLinkFor } from '../store/amounts';

/** Helps the payer pay, and lets either of the two record that it was paid. */
export function SettleScreen({ route }: ScreenProps<'Settle'>): ReactNode {
  const { conversationId: chatId, ...transfer } = route.params;
  const { t } = useTranslation();
  const { memberId, device } = useSession();
  const toast = useToast();
  const { control, paise, record, isBusy } = usePaymentForm(chatId, transfer);
  const [isAsking, setIsAsking] = useState(false);

  const isPayer = transfer.from === memberId;
  const name = useMemberName(chatId, isPayer ? transfer.to : transfer.from);
  const upiId = useAccounts(chatId).data?.upi_ids[transfer.to];
  const upi = isPayer && upiId && paise ? { upiId, link: upiLinkFor(upiId, name, paise) } : null;
  const ask = (): void => setIsAsking(true);

  function openUpiApp(link: string): void {
    device.links.open(link).then(ask, () => toast.show(t('bills.paying.noApp')));
  }

  return (
    <Screen>
      <Header title={t(isPayer ? 'bills.paying.title' : 'bills.paying.recordTitle', { name })} />

      <ScrollBody>
        <FormField
          control={control}
          name="amount"
          label={t('bills.paying.amount')}
          prefix="₹"
          inputMode="decimal"
        />
        {upi && <UpiWays {...upi} payeeName={name} onCopy={ask} />}
        {isPayer && !upiId && <Note>{t('bills.paying.noId', { name })}</Note>}
        <Note>{t('bills.noMoneyMoved')}</Note>
      </ScrollBody>

      <Footer>
        {!upi && (
          <Button size="large" label={t('bills.paying.record')} isBusy={isBusy} onPress={record} />
        )}
        {upi && !isAsking && (
          <>
            <Button
              size="large"
              label={t('bills.paying.open')}
              onPress={() => openUpiApp(upi.link)}
            />
            <Button
              variant="quiet"
              label={t('bills.paying.already')}
              isBusy={isBusy}
              onPress={record}
            />
          </>
        )}
        {upi && isAsking && (
          <View className="gap-3 rounded-card bg-surface p-4">
            <Text role="alert" variant="title">
              {t('bills.paying.question')}
            </Text>
            <View className="flex-row gap-2">
              <Button
                variant="secondary"
                label={t('bills.paying.notYet')}
                onPress={() => setIsAsking(false)}
              />
              <Button
                label={t('bills.paying.yes')}
                isBusy={isBusy}
                onPress={record}
                className="flex-1"
              />
            </View>
          </View>
        )}
      </Footer>
    </Screen>
  );
}
