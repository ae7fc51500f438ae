import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDialogs } from '@shared/components/Dialogs';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useSession } from '@shared/session/useSession';

import { createVitalsLock } from '../engine/vitalsLock';
import { useVitalsChoices } from '../hooks/useVitalsChoices';

/** Hides a screen while the lock is shut. The screen stays mounted, so a half-filled form is kept. */
export function BehindLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const lock = useSession().engineOf(createVitalsLock);
  const isOpen = useStore(lock.store, state => state.isOpen);
  const hasLock = useVitalsChoices()[0]?.hasLock;
  const isShown = hasLock === false || isOpen;
  const isShut = hasLock === true && !isOpen;

  useEffect(() => lock.enter(), [lock]);
  useEffect(() => {
    if (hasLock && !lock.store.getState().isOpen) void lock.open();
  }, [hasLock, lock]);
  // A sheet is drawn above every screen, so its choices would stay in reach.
  useEffect(() => {
    if (isShut) dialogs.dismiss();
  }, [isShut, dialogs]);

  return (
    <>
      <View style={{ flex: 1, display: isShown ? 'flex' : 'none' }}>{children}</View>

      {isShut && (
        <Screen>
          <Header />
          <ScrollBody>
            <EmptyState
              icon="lock"
              title={t('vitals.lock.locked')}
              hint={t('vitals.lock.lockedHint')}
              action={{ label: t('vitals.lock.unlock'), onPress: () => void lock.open() }}
            />
          </ScrollBody>
        </Screen>
      )}
    </>
  );
}
