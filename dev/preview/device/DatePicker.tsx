import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Sheet } from '@shared/components/Sheet';
import type { DatePickerProps } from '@shared/device/types';
import { colors } from '@shared/theme/tokens';

const INPUT_STYLE = {
  margin: 16,
  padding: 16,
  borderRadius: 16,
  background: colors.raised,
  color: colors.text,
};

export function DatePicker({
  day,
  latestDay,
  title,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(day);

  return (
    <Sheet isOpen title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        max={latestDay}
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
