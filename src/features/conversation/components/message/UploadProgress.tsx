import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@shared/components/IconButton';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Text } from '@shared/components/Text';
import type { Entry } from '@shared/outbox/entry';
import { useUploadedShare } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

interface Props {
  current: Entry;
  /** It and the rest of its album, which are cancelled with it. */
  all: Entry[];
}

export function UploadProgress({ current, all }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const share = useUploadedShare(current);
  const step = t(current.files[0]?.shrinkTo ? 'conversation.shrinking' : 'conversation.uploading');

  return (
    <View className="min-w-44 flex-row items-center pl-2">
      <View className="flex-1 gap-1">
        <Text variant="caption" color="secondary">
          {all.length > 1 ? t('conversation.toGo', { step, count: all.length }) : step}
        </Text>
        <ProgressBar share={share} label={step} />
      </View>
      <IconButton
        icon="close"
        label={t('conversation.cancelUpload')}
        onPress={() => all.forEach(({ id }) => outbox.discard(id))}
      />
    </View>
  );
}
