import type { Condition, WeatherHour } from '@tapri/contract';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@shared/components/Icon';
import type { Color } from '@shared/theme/tokens';

interface Look {
  name: IconName;
  color: Color;
}

const LOOKS: Record<Condition, { day: Look; night?: Look }> = {
  clear: {
    day: { name: 'wb-sunny', color: 'accent' },
    night: { name: 'bedtime', color: 'violet' },
  },
  partly_cloudy: {
    day: { name: 'cloud-queue', color: 'text' },
    night: { name: 'nights-stay', color: 'violet' },
  },
  cloudy: { day: { name: 'cloud', color: 'text' } },
  fog: { day: { name: 'foggy', color: 'secondary' } },
  drizzle: { day: { name: 'grain', color: 'blue' } },
  rain: { day: { name: 'water-drop', color: 'blue' } },
  snow: { day: { name: 'ac-unit', color: 'text' } },
  storm: { day: { name: 'thunderstorm', color: 'blue' } },
  unknown: { day: { name: 'thermostat', color: 'text' } },
};

export function SkyIcon({ hour, size = 20 }: { hour: WeatherHour; size?: number }): ReactNode {
  const { day, night = day } = LOOKS[hour.condition];

  return <Icon {...(hour.is_day ? day : night)} size={size} />;
}
