import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';

interface Props {
  mode: 'reply' | 'edit';
  onCancel: () => void;
  children: ReactNode;
}

/** Shows which message is being replied to or edited. */
export function TargetBar({ mode, onCancel, children }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="-mb-1 flex-row items-center gap-1 rounded-card bg-surface pl-3">
      <Icon name={mode} size={20} color="accent" label={t(`conversation.${mode}`)} />
      <View className="flex-1">{children}</View>
      <IconButton icon="close" label={t(`conversation.cancel.${mode}`)} onPress={onCancel} />
    </View>
  );
}
