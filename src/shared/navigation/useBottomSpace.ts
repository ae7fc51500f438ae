import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MARGIN = 16;

/** The room to leave at the end of scrolling content, to clear the tab bar or the gesture bar. */
export function useBottomSpace(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();

  return (tabBarHeight ?? insets.bottom) + MARGIN;
}
