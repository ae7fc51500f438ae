import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { RemoteImage } from '@shared/components/RemoteImage';
import { useImageQuery } from '@shared/hooks/useImageQuery';

/** Fills its parent, with an icon for as long as the picture has not come. */
export function Photo({ url }: { url: string }): ReactNode {
  const imageQuery = useImageQuery();
  const { isSuccess } = useQuery(imageQuery(url, 'small'));

  return (
    <View className="absolute inset-0 items-center justify-center">
      {isSuccess ? <RemoteImage url={url} /> : <Icon name="image" size={32} color="secondary" />}
    </View>
  );
}
