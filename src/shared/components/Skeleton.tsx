import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const ROW = (
  <View className="flex-row items-center gap-3 px-4">
    <View className="h-[52px] w-[52px] rounded-full bg-raised" />
    <View className="flex-1 gap-2">
      <View className="h-4 w-2/5 rounded-full bg-raised" />
      <View className="h-3 w-3/4 rounded-full bg-raised/60" />
    </View>
  </View>
);

const SHAPES = {
  rows: ROW,
  posts: (
    <View className="mx-4 gap-3 rounded-card bg-surface py-4">
      {ROW}
      <View className="mx-4 h-44 rounded-xl bg-raised" />
    </View>
  ),
  cards: <View className="h-28 rounded-card bg-surface" />,
};

export type SkeletonShape = keyof typeof SHAPES;

export function Skeleton({
  shape,
  count = 4,
}: {
  shape: SkeletonShape;
  count?: number;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="animate-pulse gap-4 py-2"
    >
      {range(count).map(index => (
        <View key={index}>{SHAPES[shape]}</View>
      ))}
    </View>
  );
}
