import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartingActions } from '@features/friends';
import { useReportAction } from '@features/moderation';
import { useDialogs } from '@shared/components/Dialogs';
import { IconButton } from '@shared/components/IconButton';

export function MemberMenu({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const report = useReportAction()({ target_type: 'profile', target_id: profile.id }, profile.id);
  const actions = [report, ...usePartingActions(profile)];

  return (
    <IconButton
      icon="more-vert"
      label={t('profile.page.menu')}
      onPress={() => dialogs.showMenu({ title: profile.display_name, actions })}
    />
  );
}
