import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  isPicked: boolean;
}

export function CheckRow({ isPicked, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={isPicked}
      trailing={
        <Icon
          name={isPicked ? 'check-circle' : 'radio-button-unchecked'}
          color={isPicked ? 'accent' : 'secondary'}
        />
      }
    />
  );
}
