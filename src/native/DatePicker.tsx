import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Sheet } from '@shared/components/Sheet';
import type { DatePickerProps, TimePickerProps } from '@shared/device/types';
import { fromDay, toDay } from '@shared/utils/days';

interface Props {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  title: string;
  onPick: (value: Date) => void;
  onDismiss: () => void;
}

/** Android's picker is a dialog with its own buttons. */
function AndroidPicker({ mode, value, maximumDate, onPick, onDismiss }: Props): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onPick(date)}
      onDismiss={onDismiss}
    />
  );
}

/** iOS has only the wheels, which report every turn, so they get a sheet and a button. */
function IosPicker({ mode, value, maximumDate, title, onPick, onDismiss }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(value);

  return (
    <Sheet isOpen title={title} onClose={onDismiss}>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          locale={`${i18n.language}-IN`}
          value={date}
          maximumDate={maximumDate}
          onValueChange={(_event, turnedTo) => setDate(turnedTo)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onPick(date)} className="mx-4" />
    </Sheet>
  );
}

const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

export function DatePicker({ day, latestDay, onPick, ...props }: DatePickerProps): ReactNode {
  return (
    <Picker
      {...props}
      mode="date"
      value={fromDay(day)}
      maximumDate={fromDay(latestDay)}
      onPick={date => onPick(toDay(date))}
    />
  );
}

export function TimePicker({ time, ...props }: TimePickerProps): ReactNode {
  return <Picker {...props} mode="time" value={time} />;
}
