import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriendActions, useRelation } from '@features/friends';
import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Text } from '@shared/components/Text';

export function BlockOffer({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const relation = useRelation(profile.id);
  const { block } = useFriendActions(profile);
  const name = profile.display_name;

  if (relation?.kind === 'blocked') {
    return (
      <Card>
        <Text variant="strong">{t('moderation.blocked', { name })}</Text>
      </Card>
    );
  }

  return (
    <Card className="gap-2">
      <Text variant="strong">{t('friends.blockTitle', { name })}</Text>
      <Text variant="detail" color="secondary">
        {t('friends.blockMessage')}
      </Text>
      <Button variant="danger" label={t('friends.block')} onPress={block} className="mt-2" />
    </Card>
  );
}
