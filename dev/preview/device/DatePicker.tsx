import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Sheet } from '@shared/components/Sheet';
import type { DatePickerProps, TimePickerProps } from '@shared/device/types';
import { colors } from '@shared/theme/tokens';

const INPUT_STYLE = {
  margin: 16,
  padding: 16,
  borderRadius: 16,
  background: colors.raised,
  color: colors.text,
};

const LABELS = { date: 'Date', time: 'Time of day' };

interface Props extends Omit<DatePickerProps, 'day' | 'latestDay'> {
  type: keyof typeof LABELS;
  value: string;
  max?: string;
}

function Picker({ type, value, max, title, onPick, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(value);

  return (
    <Sheet isOpen title={title} onClose={onDismiss}>
      <input
        type={type}
        aria-label={LABELS[type]}
        max={max}
        value={picked}
        onChange={event => setPicked(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        disabled={!picked}
        onPress={() => onPick(picked)}
        className="mx-4"
      />
    </Sheet>
  );
}

export function DatePicker({ day, latestDay, ...props }: DatePickerProps): ReactNode {
  return <Picker {...props} type="date" value={day} max={latestDay} />;
}

export function TimePicker({ time, onPick, ...props }: TimePickerProps): ReactNode {
  return (
    <Picker
      {...props}
      type="time"
      value={format(time, 'HH:mm')}
      onPick={picked => onPick(parse(picked, 'HH:mm', time))}
    />
  );
}
