import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({ label, isSelected, role = 'radio', onPress }: ChipProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} className="py-1">
      <View
        className={clsx(
          'min-h-9 justify-center rounded-full px-4',
          isSelected ? 'bg-accent' : 'bg-raised',
        )}
      >
        <Text variant="label" color={isSelected ? 'on-accent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps<Option> {
  options: readonly Option[];
  selected: Option;
  labelOf: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A choice of one among a few. It scrolls from edge to edge when the chips do not fit. */
export function ChipRow<Option extends string | number>({
  options,
  selected,
  labelOf,
  onSelect,
}: ChipRowProps<Option>): ReactNode {
  return (
    <View role="radiogroup" className="-mx-4">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {options.map(option => (
          <Chip
            key={option}
            label={labelOf(option)}
            isSelected={option === selected}
            onPress={() => onSelect(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
