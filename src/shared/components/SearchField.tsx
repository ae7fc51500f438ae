import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const MAX_SEARCH_LENGTH = 100;

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-surface pl-4">
      <Icon name="search" size={20} color="secondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}
