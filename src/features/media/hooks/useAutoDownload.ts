import * as z from 'zod';
import { useStore } from 'zustand';

import { useDevice } from '@shared/device/useDevice';
import { useSaved } from '@shared/session/useSaved';

export const NETWORKS = ['mobile', 'wifi'] as const;
export const CONTENTS = ['photos', 'videos', 'documents', 'clips'] as const;

export type Network = (typeof NETWORKS)[number];
export type Content = (typeof CONTENTS)[number];

const choicesSchema = z.record(z.enum(NETWORKS), z.array(z.enum(CONTENTS)));

type Choices = z.infer<typeof choicesSchema>;

const DEFAULTS: Choices = { mobile: ['photos', 'clips'], wifi: ['photos', 'clips'] };

/** What downloads by itself on each network. Undefined while it is read. */
export function useAutoDownloadChoices(): [Choices | undefined, (choices: Choices) => void] {
  const [saved, save] = useSaved('autoDownload', choicesSchema);

  return [saved === null ? DEFAULTS : saved, save];
}

/** A network that is not known to be Wi-Fi may cost money. */
export function useNetwork(): Network {
  return useStore(useDevice().network, ({ kind }) => (kind === 'wifi' ? 'wifi' : 'mobile'));
}

export function useDownloadsByItself(content: Content): boolean {
  const [choices] = useAutoDownloadChoices();
  const network = useNetwork();

  return choices?.[network].includes(content) ?? false;
}
