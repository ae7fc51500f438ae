import type { Plan } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';

import { ComingPlanRows } from './components/ComingPlanRows';
import { PlanCard } from './components/PlanCard';
import { plansEn } from './locales/en';
import { plansHi } from './locales/hi';
import { NewPlanScreen } from './screens/NewPlanScreen';

const TEN_MINUTES_MS = 10 * 60_000;

export const planCard: CardKind<Plan, typeof plansEn> = {
  words: { en: plansEn, hi: plansHi },
  Bubble: PlanCard,
  ChatRows: ComingPlanRows,
  summarise: card => ({ text: card.title, icon: 'event' }),
  shortcut: {
    icon: 'emoji-food-beverage',
    label: t => t('cards.plan.chai'),
    make: (t, now) => ({
      kind: 'plan',
      title: t('cards.plan.chai'),
      starts_at: new Date(now + TEN_MINUTES_MS).toISOString(),
    }),
  },
  form: {
    icon: 'event',
    label: t => t('cards.plan.start'),
    labelOn: (source, t) => (source.kind === 'place' ? t('cards.plan.startFromPlace') : undefined),
    Screen: NewPlanScreen,
  },
};
