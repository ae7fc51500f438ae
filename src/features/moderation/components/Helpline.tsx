import { HELPLINES, REPORT_REASONS } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { HeroCard } from '@shared/components/HeroCard';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

const LINE_FOR: Record<string, 'mentalHealth' | 'child' | undefined> = {
  [REPORT_REASONS.selfHarm]: 'mentalHealth',
  [REPORT_REASONS.childSafety]: 'child',
};

/** Shown for a reason that cannot wait for a moderator. */
export function Helpline({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();

  const line = LINE_FOR[reason];
  if (!line) return null;

  const number = HELPLINES[line];
  return (
    <HeroCard>
      <Text variant="strong">{t(`moderation.helplines.${line}.title`)}</Text>
      <Text variant="detail">{t(`moderation.helplines.${line}.text`, { number })}</Text>
      <Button
        icon="call"
        label={t('moderation.helplines.call', { number })}
        onPress={() => void links.open(`tel:${number}`).catch(toast.showError)}
        className="mt-3"
      />
    </HeroCard>
  );
}
