import { useState, type ReactNode } from 'react';

import { useDevice } from '../device/useDevice';
import { useDates } from '../i18n/useDates';
import type { FieldText } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldText {
  time: Date;
  onChange: (time: Date) => void;
}

/** Picks a time of day with the phone's own time picker. */
export function TimeField({ time, onChange, ...text }: Props): ReactNode {
  const { TimePicker } = useDevice();
  const dates = useDates();
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked: Date): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <PickerField
      {...text}
      value={dates.time(time)}
      icon="schedule"
      onOpen={() => setIsPicking(true)}
    >
      {isPicking && (
        <TimePicker
          title={text.label}
          time={time}
          onPick={pick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </PickerField>
  );
}
