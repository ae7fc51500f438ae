import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartingActions } from '@features/friends';
import { useDialogs } from '@shared/components/Dialogs';
import { IconButton } from '@shared/components/IconButton';

export function MemberMenu({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const actions = usePartingActions(profile);
  if (actions.length === 0) return null;

  return (
    <IconButton
      icon="more-vert"
      label={t('profile.page.menu')}
      onPress={() => dialogs.showMenu({ title: profile.display_name, actions })}
    />
  );
}
