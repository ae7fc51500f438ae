import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { FieldFrame, type FieldText } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { TapArea } from './TapArea';
import { Text } from './Text';

interface Props extends FieldText {
  value: string | undefined;
  placeholder?: string;
  icon: IconName;
  onOpen: () => void;
  /** The picker, while it is open. */
  children?: ReactNode;
}

/** A field whose value is picked rather than typed. */
export function PickerField({
  value,
  placeholder,
  icon,
  onOpen,
  children,
  ...text
}: Props): ReactNode {
  const shown = value ?? placeholder;

  function open(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldFrame {...text} isFocused={Boolean(children)}>
      <TapArea
        role="button"
        aria-label={`${text.label}: ${shown}`}
        onPress={open}
        className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        <Text color={value ? 'text' : 'secondary'} className="flex-1">
          {shown}
        </Text>
        <Icon name={icon} size={20} color="secondary" />
      </TapArea>
      {children}
    </FieldFrame>
  );
}
