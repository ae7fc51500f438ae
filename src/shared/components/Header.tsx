import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../navigation/routes';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: ReactNode;
  /** For a view that is not a route of its own. */
  onBack?: () => void;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** The top of a screen that was opened from another. */
export function Header({ title, onBack, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="min-h-[68px] flex-row items-center gap-1 pl-1 pr-2">
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  kicker?: string;
  children?: ReactNode;
}

/** The top of a tab. */
export function TabHeader({ title, kicker, children }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        {kicker !== undefined && (
          <Text variant="detail" color="secondary">
            {kicker}
          </Text>
        )}
        <Text role="heading" variant="display" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
