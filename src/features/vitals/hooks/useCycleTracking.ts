import type { Profile } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { OWN_PROFILE_KEY, useOwnProfile, useSession } from '@shared/session/useSession';

import { healthService } from '../services/healthService';
import { useHealthEngine } from './useHealth';

interface Choice {
  isOn: boolean;
  deletesLogs?: boolean;
}

interface CycleTracking {
  isOn: boolean;
  /** Turning it off first asks what should become of the logs. */
  toggle: () => void;
}

export function useCycleTracking(): CycleTracking {
  const { t } = useTranslation();
  const { api } = useSession();
  const engine = useHealthEngine();
  const dialogs = useDialogs();
  const { cycle_tracking } = useOwnProfile();

  const { mutate: choose } = useOptimisticMutation<Profile, Choice>({
    queryKey: OWN_PROFILE_KEY,
    async mutationFn({ isOn, deletesLogs }) {
      if (deletesLogs) await engine.deleteAllPeriods();
      await healthService.setCycleTracking(api, isOn);
    },
    predict: (profile, { isOn }) => ({ ...profile, cycle_tracking: isOn }),
  });

  function askToTurnOff(): void {
    dialogs.showMenu({
      title: t('vitals.settings.turnOffTitle'),
      actions: [
        {
          label: t('vitals.settings.keepLogs'),
          icon: 'visibility-off',
          onPress: () => choose({ isOn: false }),
        },
        {
          label: t('vitals.settings.turnOffAndDelete'),
          icon: 'delete',
          isDestructive: true,
          onPress: () => choose({ isOn: false, deletesLogs: true }),
        },
      ],
    });
  }

  return {
    isOn: cycle_tracking,
    toggle: () => (cycle_tracking ? askToTurnOff() : choose({ isOn: true })),
  };
}
