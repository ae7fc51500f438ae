import { groupInvitePathOf } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChatTitle } from '@features/messages';
import { Button } from '@shared/components/Button';
import { HeroCard } from '@shared/components/HeroCard';
import { QrCode } from '@shared/components/QrCode';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

export function LinkCard({ groupId, code }: { groupId: string; code: string }): ReactNode {
  const { t } = useTranslation();
  const { device, sourceOf } = useSession();
  const toast = useToast();
  const title = useChatTitle(groupId);
  const link = sourceOf(groupInvitePathOf(code)).uri;

  function share(): void {
    device.links.shareText(t('groups.link.message', { title, link })).catch(toast.showError);
  }

  function copy(): void {
    device.clipboard.copy(link);
    toast.show(t('groups.link.copied'));
  }

  return (
    <>
      <HeroCard>
        <Text variant="title" className="text-center">
          {title}
        </Text>
        <QrCode value={link} label={t('groups.link.qr', { title })} />
        <Text variant="detail" className="text-center">
          {t('groups.link.scan')}
        </Text>
      </HeroCard>
      <View className="flex-row flex-wrap gap-2">
        <Button icon="share" label={t('groups.link.share')} onPress={share} className="grow" />
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('groups.link.copy')}
          onPress={copy}
          className="grow"
        />
      </View>
    </>
  );
}
