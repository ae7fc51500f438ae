import type { ReactNode } from 'react';

import { Icon, type IconName } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import type { Color } from '@shared/theme/tokens';

interface Props {
  icon: IconName;
  color: Color;
  title: string;
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkRow({ icon, color, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      titleLines={2}
      leading={<IconBadge icon={icon} color={color} size={36} />}
      trailing={<Icon name="chevron-right" color="secondary" />}
    />
  );
}
