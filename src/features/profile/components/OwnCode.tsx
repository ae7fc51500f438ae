import { invitePathOf } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@shared/components/HeroCard';
import { QrCode } from '@shared/components/QrCode';
import { Text } from '@shared/components/Text';
import { useSession } from '@shared/session/useSession';

/** The member's invite link, for a friend's camera. */
export function OwnCode(): ReactNode {
  const { t } = useTranslation();
  const { memberId, sourceOf } = useSession();

  return (
    <HeroCard gradient="chai">
      <QrCode value={sourceOf(invitePathOf(memberId)).uri} label={t('profile.page.code')} />
      <Text variant="detail" className="text-center">
        {t('profile.page.codeHint')}
      </Text>
    </HeroCard>
  );
}
