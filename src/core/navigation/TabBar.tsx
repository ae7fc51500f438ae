import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@shared/components/CountBadge';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { colors, shadows } from '@shared/theme/tokens';

const MARGIN = 12;

/** The floating pill. It reports the room it takes, so that screens can scroll clear of it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const bottom = insets.bottom + MARGIN;

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height + bottom)}
      className="absolute inset-x-4 flex-row rounded-full bg-raised px-2"
      style={[shadows.floating, { bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ options, isSelected, onPress }: TabProps): ReactNode {
  const color = isSelected ? 'accent' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-center gap-0.5"
    >
      <View>
        {options.tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
        <View className="absolute -top-1.5 left-4">
          <CountBadge count={Number(options.tabBarBadge)} />
        </View>
      </View>
      <Text
        variant={isSelected ? 'badge' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {options.title}
      </Text>
    </Touchable>
  );
}
