import { TRADITIONS, type Tradition } from '@tapri/contract';
import { intersection, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Chip } from '@shared/components/Chip';
import { Text } from '@shared/components/Text';

interface Props {
  saved: Tradition[];
  onDone: (traditions: Tradition[]) => void;
}

export function TraditionPicker({ saved, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(saved);

  return (
    <View className="gap-4">
      <Text color="secondary">{t('faith.privacy')}</Text>

      <View className="flex-row flex-wrap gap-x-2">
        {TRADITIONS.map(tradition => (
          <Chip
            key={tradition}
            role="checkbox"
            label={t(`faith.traditions.${tradition}`)}
            isSelected={picked.includes(tradition)}
            onPress={() => setPicked(xor(picked, [tradition]))}
          />
        ))}
      </View>

      <Button
        size="large"
        label={t('common.done')}
        disabled={picked.length === 0 && saved.length === 0}
        onPress={() => onDone(intersection(TRADITIONS, picked))}
      />
    </View>
  );
}
