import type { ComponentProps, ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const CHOSEN_MARKS = { radio: 'radio-button-checked', checkbox: 'check-circle' } as const;

interface Props extends ComponentProps<typeof ListRow> {
  role: keyof typeof CHOSEN_MARKS;
  isChosen: boolean;
}

export function ChoiceRow({ isChosen, ...row }: Props): ReactNode {
  const mark = isChosen ? (
    <Icon name={CHOSEN_MARKS[row.role]} color="accent" />
  ) : (
    <Icon name="radio-button-unchecked" color="secondary" />
  );

  return <ListRow titleLines={2} {...row} aria-checked={isChosen} trailing={mark} />;
}
