import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LinkedText } from '@shared/components/LinkedText';

/** A post's words over its picture. Long ones scroll, so that they never cover it. */
export function Caption({ post: { text } }: { post: Post }): ReactNode {
  return (
    text !== null && (
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} className="max-h-24 grow-0">
        <LinkedText>{text}</LinkedText>
      </ScrollView>
    )
  );
}
