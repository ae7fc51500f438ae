import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Sheet } from '@shared/components/Sheet';
import type { DatePickerProps } from '@shared/device/types';
import { fromDay, toDay } from '@shared/utils/days';

/** Android's picker is a dialog with its own buttons. */
function AndroidDatePicker({ day, latestDay, onPick, onDismiss }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      value={fromDay(day)}
      maximumDate={fromDay(latestDay)}
      onValueChange={(_event, date) => onPick(toDay(date))}
      onDismiss={onDismiss}
    />
  );
}

/** iOS has only the wheels, which report every turn, so they get a sheet and a button. */
function IosDatePicker({ day, latestDay, title, onPick, onDismiss }: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => fromDay(day));

  return (
    <Sheet isOpen title={title} onClose={onDismiss}>
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="spinner"
          themeVariant="dark"
          locale={`${i18n.language}-IN`}
          value={date}
          maximumDate={fromDay(latestDay)}
          onValueChange={(_event, turnedTo) => setDate(turnedTo)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onPick(toDay(date))} className="mx-4" />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
