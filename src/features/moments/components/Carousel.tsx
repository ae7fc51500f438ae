import { useRecyclingState } from '@shopify/flash-list';
import type { Post } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Thumbnail } from '@features/media';
import { LikeSurface } from '@features/posts';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';

const TALLEST = 4 / 5;
const WIDEST = 1.9;

/** A Moment's photos, in the shape of the first. Only the one in view and its neighbours load. */
export function Carousel({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useRecyclingState(0, [post.id]);

  const { media: files } = post;
  const count = files.length;
  const aspectRatio = clamp((files[0]?.width ?? 1) / (files[0]?.height ?? 1), TALLEST, WIDEST);

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      className="overflow-hidden rounded-xl bg-raised"
      style={{ aspectRatio }}
    >
      <ScrollView
        key={post.id}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={event => setCurrent(Math.round(event.nativeEvent.contentOffset.x / width) || 0)}
      >
        {files.map((file, index) => (
          <View key={index} style={{ width, aspectRatio }}>
            <LikeSurface
              post={post}
              label={t('moments.photo', { number: index + 1, count })}
              onTap={() => navigation.navigate('Viewer', { files, index })}
            >
              {Math.abs(index - current) <= 1 && <Thumbnail file={file} />}
            </LikeSurface>
          </View>
        ))}
      </ScrollView>

      {count > 1 && (
        <View className="pointer-events-none absolute right-2 top-2 rounded-full bg-ground/70 px-2.5 py-1">
          <Text variant="badge">{t('media.position', { number: current + 1, count })}</Text>
        </View>
      )}
    </View>
  );
}
