import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { SwitchRow } from '@shared/components/SwitchRow';

import type { GroupLink } from '../hooks/useGroupLink';

interface Props extends Omit<GroupLink, 'query'> {
  needsApproval: boolean;
}

export function LinkSettings({
  needsApproval,
  setApproval,
  isChanging,
  ...changes
}: Props): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();

  function ask(change: 'replace' | 'turnOff'): void {
    dialogs.confirm({
      title: t(`groups.link.${change}.title`),
      message: t('groups.link.stopsWorking'),
      confirmLabel: t(`groups.link.${change}.label`),
      onConfirm: changes[change],
    });
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('groups.link.approval')}
        hint={t('groups.link.approvalHint')}
        isOn={needsApproval}
        onChange={setApproval}
      />
      <ListRow
        title={t('groups.link.replace.label')}
        leading={<Icon name="refresh" color="secondary" />}
        disabled={isChanging}
        onPress={() => ask('replace')}
      />
      <ListRow
        title={t('groups.link.turnOff.label')}
        titleColor="danger"
        leading={<Icon name="link-off" color="danger" />}
        disabled={isChanging}
        onPress={() => ask('turnOff')}
      />
    </RowGroup>
  );
}
