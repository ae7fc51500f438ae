import type { PostKind } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalPreview } from '@features/media';
import { Button } from '@shared/components/Button';
import { useDialogs } from '@shared/components/Dialogs';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Text } from '@shared/components/Text';
import { useIsOnline } from '@shared/device/useDevice';
import { useErrorText } from '@shared/i18n/useErrorText';
import { useAppNavigation } from '@shared/navigation/routes';
import { useUploadedShare } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import { useCancel } from '../hooks/useCancel';
import { useWaitingPosts } from '../hooks/useWaitingPosts';
import type { WaitingPost } from '../store/kinds';

export function WaitingPosts({ kinds }: { kinds: PostKind[] }): ReactNode {
  const waiting = useWaitingPosts(kinds);

  return waiting.map(entry => <WaitingCard key={entry.id} entry={entry} />);
}

function WaitingCard({ entry }: { entry: WaitingPost }): ReactNode {
  const { t } = useTranslation();
  const { kind, text } = entry.payload;
  const [file] = entry.files;

  return (
    <View className="mx-4 mb-3 gap-3 rounded-card bg-surface p-3">
      <View className="flex-row items-center gap-3">
        {file && (
          <View className="h-14 w-14 overflow-hidden rounded-xl bg-raised">
            <LocalPreview file={file} isBare />
          </View>
        )}
        <View className="flex-1 gap-1">
          <Text variant="strong" numberOfLines={2}>
            {text || t(`posts.kinds.${kind}`)}
          </Text>
          <Status entry={entry} />
        </View>
      </View>
      <Choices entry={entry} />
    </View>
  );
}

function Status({ entry }: { entry: WaitingPost }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const share = useUploadedShare(entry);

  if (entry.failure) {
    return (
      <Text role="alert" variant="detail" color="danger">
        {errorText(entry.failure)}
      </Text>
    );
  }

  return (
    <>
      <Text variant="detail" color="secondary">
        {t(isOnline ? 'posts.waiting.posting' : 'posts.waiting.offline')}
      </Text>
      {entry.files.length > 0 && <ProgressBar share={share} label={t('posts.uploading')} />}
    </>
  );
}

function Choices({ entry }: { entry: WaitingPost }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const cancel = useCancel();

  function askToCancel(): void {
    dialogs.confirm({
      title: t('posts.waiting.cancelTitle'),
      message: t('posts.waiting.cancelMessage'),
      confirmLabel: t('common.discard.confirm'),
      onConfirm: () => cancel(entry),
    });
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      <Button size="small" variant="secondary" label={t('common.cancel')} onPress={askToCancel} />
      {!entry.payload.canvas && (
        <Button
          size="small"
          variant="secondary"
          label={t('posts.edit')}
          onPress={() => navigation.navigate('EditPost', { entryId: entry.id })}
        />
      )}
      {entry.failure && (
        <Button size="small" label={t('common.retry')} onPress={() => outbox.retry(entry.id)} />
      )}
    </View>
  );
}
