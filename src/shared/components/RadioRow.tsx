import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  isChosen: boolean;
  onPress: () => void;
}

export function RadioRow({ isChosen, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role="radio"
      aria-checked={isChosen}
      leading={
        <Icon
          name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isChosen ? 'accent' : 'secondary'}
        />
      }
    />
  );
}
