import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@shared/components/Icon';
import type { Color } from '@shared/theme/tokens';

import type { Tick } from '../store/marks';

const LOOKS: Record<Tick, { name: IconName; color: Color }> = {
  pending: { name: 'schedule', color: 'secondary' },
  failed: { name: 'error-outline', color: 'danger' },
  sent: { name: 'done', color: 'secondary' },
  delivered: { name: 'done-all', color: 'secondary' },
  read: { name: 'done-all', color: 'accent' },
};

export function TickIcon({ tick }: { tick: Tick }): ReactNode {
  const { t } = useTranslation();

  return <Icon {...LOOKS[tick]} size={16} label={t(`messages.ticks.${tick}`)} />;
}
