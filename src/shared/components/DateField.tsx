import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useDevice } from '../device/useDevice';
import { useDates } from '../i18n/useDates';
import { fromDay, toDay } from '../utils/days';
import { FieldFrame, type FieldText } from './FieldFrame';
import { Icon } from './Icon';
import { TapArea } from './TapArea';
import { Text } from './Text';

interface Props extends FieldText {
  /** `YYYY-MM-DD`, or empty before a day is picked. */
  day: string;
  /** Where the picker opens while `day` is empty. */
  suggestedDay: string;
  placeholder: string;
  onChange: (day: string) => void;
}

/** Picks a day up to today with the phone's own date picker. */
export function DateField({ day, suggestedDay, placeholder, onChange, ...text }: Props): ReactNode {
  const { DatePicker } = useDevice();
  const dates = useDates();
  const [isPicking, setIsPicking] = useState(false);
  const shown = day ? dates.date(fromDay(day)) : placeholder;

  function open(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function pick(picked: string): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <FieldFrame {...text} isFocused={isPicking}>
      <TapArea
        role="button"
        aria-label={`${text.label}: ${shown}`}
        onPress={open}
        className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        <Text color={day ? 'text' : 'secondary'} className="flex-1">
          {shown}
        </Text>
        <Icon name="calendar-today" size={20} color="secondary" />
      </TapArea>
      {isPicking && (
        <DatePicker
          title={text.label}
          day={day || suggestedDay}
          latestDay={toDay(new Date())}
          onPick={pick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
