import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@shared/components/IconButton';

interface Props {
  isMuted: boolean;
  onChange: (isMuted: boolean) => void;
}

export function MuteButton({ isMuted, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={isMuted ? 'volume-off' : 'volume-up'}
      label={isMuted ? t('clips.unmute') : t('clips.mute')}
      onPress={() => onChange(!isMuted)}
    />
  );
}
