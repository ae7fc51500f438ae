import { useState, type ReactNode } from 'react';

import { useDevice, useIsInFront } from '../device/useDevice';
import { useDates } from '../i18n/useDates';
import { fromDay, toDay } from '../utils/days';
import type { FieldText } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldText {
  /** `YYYY-MM-DD`, or empty before a day is picked. */
  day: string;
  /** Where the picker opens while `day` is empty. */
  suggestedDay?: string;
  placeholder?: string;
  /** Today, unless given. */
  latestDay?: string;
  onChange: (day: string) => void;
}

/** Picks a day with the phone's own date picker. */
export function DateField({
  day,
  latestDay = toDay(new Date()),
  suggestedDay = latestDay,
  onChange,
  ...text
}: Props): ReactNode {
  const { DatePicker } = useDevice();
  const dates = useDates();
  const [isPicking, setIsPicking] = useState(false);
  const isInFront = useIsInFront();

  // The picker is drawn above every screen, so it would outstay a lock that shuts with the app.
  if (isPicking && !isInFront) setIsPicking(false);

  function pick(picked: string): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <PickerField
      {...text}
      value={day ? dates.date(fromDay(day)) : undefined}
      icon="calendar-today"
      onOpen={() => setIsPicking(true)}
    >
      {isPicking && (
        <DatePicker
          title={text.label}
          day={day || suggestedDay}
          latestDay={latestDay}
          onPick={pick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </PickerField>
  );
}
