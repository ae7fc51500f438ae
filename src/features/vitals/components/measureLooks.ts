import type { Measure } from '@tapri/contract';

import type { IconName } from '@shared/components/Icon';
import type { Color } from '@shared/theme/tokens';

export const MEASURE_LOOKS: Record<Measure, { icon: IconName; color: Color }> = {
  sleep_h: { icon: 'bedtime', color: 'violet' },
  mood: { icon: 'mood', color: 'pink' },
  energy: { icon: 'bolt', color: 'accent' },
  water_glasses: { icon: 'water-drop', color: 'blue' },
};
