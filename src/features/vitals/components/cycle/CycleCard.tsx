import type { CycleLog } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@shared/components/Card';
import { Icon } from '@shared/components/Icon';
import { Section } from '@shared/components/Section';
import { useAppNavigation } from '@shared/navigation/routes';

import { Prediction } from './Prediction';

export function CycleCard({ logs, today }: { logs: CycleLog[]; today: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Section title={t('vitals.cycle.title')}>
      <Card className="flex-row items-center gap-3" onPress={() => navigation.navigate('Cycle')}>
        <Prediction logs={logs} today={today} />
        <Icon name="chevron-right" color="secondary" />
      </Card>
    </Section>
  );
}
