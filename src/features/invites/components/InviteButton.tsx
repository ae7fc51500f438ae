import { invitePathOf } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@shared/components/IconButton';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useOwnProfile, useSession } from '@shared/session/useSession';

export function InviteButton(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { sourceOf } = useSession();
  const { id, handle } = useOwnProfile();
  const toast = useToast();

  function share(): void {
    const link = sourceOf(invitePathOf(id)).uri;

    links.shareText(t('invites.message', { handle, link })).catch(toast.showError);
  }

  return <IconButton icon="share" label={t('invites.share')} onPress={share} />;
}
