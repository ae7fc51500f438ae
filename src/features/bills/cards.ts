import { totalOf, type Payment, type PaymentReminder, type Split } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';
import { formatPaise } from '@shared/utils/money';

import { BalancesRow } from './components/balances/BalancesRow';
import { PaymentCard } from './components/cards/PaymentCard';
import { ReminderCard } from './components/cards/ReminderCard';
import { SplitCard } from './components/cards/SplitCard';
import { NewSplitScreen } from './screens/NewSplitScreen';

export const splitCard: CardKind<Split> = {
  words: { en: { sent: 'Split a bill' }, hi: { sent: 'बिल बाँटा' } },
  Bubble: SplitCard,
  ChatRows: BalancesRow,
  summarise: card => ({
    text: `${formatPaise(totalOf(card.shares))} · ${card.title}`,
    icon: 'receipt-long',
  }),
  form: {
    icon: 'receipt-long',
    label: t => t('bills.form.start'),
    labelOn: (source, t) => (source.kind === 'ride' ? t('bills.form.startFromRide') : undefined),
    Screen: NewSplitScreen,
  },
};

export const paymentCard: CardKind<Payment> = {
  words: { en: { sent: 'Recorded a payment' }, hi: { sent: 'पेमेंट दर्ज किया' } },
  Bubble: PaymentCard,
  summarise: (card, t) => ({
    text: t('bills.paymentOf', { amount: formatPaise(card.paise) }),
    icon: 'task-alt',
  }),
};

export const reminderCard: CardKind<PaymentReminder> = {
  words: { en: { sent: 'Sent a reminder to settle up' }, hi: { sent: 'हिसाब की याद दिलाई' } },
  Bubble: ReminderCard,
  summarise: (card, t) => ({
    text: t('bills.reminderOf', { amount: formatPaise(card.paise) }),
    icon: 'notifications-active',
  }),
};
