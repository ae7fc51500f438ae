import { useMutation, useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { useDialogs } from '@shared/components/Dialogs';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { forgetDownloads } from '@shared/services/downloads';
import { useSession } from '@shared/session/useSession';

import { MAX_CACHE_BYTES } from '../engine/cacheEngine';
import { formatBytes } from '../formats';

/** How much of the phone the download cache takes, with Clear. */
export function SpaceUsed(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const dialogs = useDialogs();
  const toast = useToast();

  const held = useQuery({
    queryKey: ['spaceUsed'],
    queryFn: () => session.device.files.listDownloads(),
    gcTime: 0,
  });
  const clearing = useMutation({
    async mutationFn() {
      for (const { id } of held.data ?? []) await forgetDownloads(session, id);
    },
    onError: toast.showError,
    onSettled: () => held.refetch(),
  });
  const bytes = sumBy(held.data ?? [], file => file.bytes);

  function askToClear(): void {
    dialogs.confirm({
      title: t('media.data.clearTitle'),
      message: t('media.data.clearMessage'),
      confirmLabel: t('media.data.clearConfirm'),
      onConfirm: clearing.mutate,
    });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="overline" color="secondary">
            {t('media.data.spaceUsed')}
          </Text>
          <Text variant="display">{held.data ? formatBytes(bytes) : '…'}</Text>
        </View>
        <Button
          variant="secondary"
          label={t('media.data.clear')}
          disabled={bytes === 0}
          isBusy={clearing.isPending}
          onPress={askToClear}
        />
      </View>
      <ProgressBar share={Math.min(1, bytes / MAX_CACHE_BYTES)} label={t('media.data.spaceUsed')} />
      <Text variant="detail" color="secondary">
        {t('media.data.cap', { size: formatBytes(MAX_CACHE_BYTES) })}
      </Text>
    </Card>
  );
}
