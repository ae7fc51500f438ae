import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@shared/components/Button';
import { PermissionDenied } from '@shared/components/PermissionDenied';

import { useCallEngine } from '../hooks/useCallEngine';
import { useCallStatus } from '../hooks/useCallStatus';
import type { CurrentCall } from '../store/callState';
import { CallPortrait } from './CallPortrait';

const DENIED_ICONS = { microphone: 'mic-off', camera: 'videocam-off' } as const;

export function EndedCall({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const { dismiss, decline, enter } = useCallEngine();
  const status = useCallStatus(current);
  const { call, ending } = current;

  // Going back closes it too.
  useEffect(() => dismiss, [dismiss]);

  function close(): void {
    if (call && ending?.reason === 'blockedInCall') decline(call.id);
    dismiss();
  }

  return (
    <>
      {ending?.reason === 'denied' ? (
        <ScrollView contentContainerClassName="grow justify-center">
          <PermissionDenied
            icon={DENIED_ICONS[ending.permission]}
            title={status}
            hint={t(`calls.denied.${ending.permission}.hint`)}
          />
        </ScrollView>
      ) : (
        <CallPortrait call={call} line={status} />
      )}
      {ending?.reason === 'blockedInCall' && (
        <Button
          size="large"
          label={t('calls.joinAnyway')}
          onPress={() => enter({ ...ending.target, despite_block: true })}
        />
      )}
      <Button variant="secondary" size="large" label={t('common.close')} onPress={close} />
    </>
  );
}
