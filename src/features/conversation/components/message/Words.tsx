import { isOnlyEmoji, type Mention } from '@tapri/contract';
import type { ReactNode } from 'react';

import { LinkedText } from '@shared/components/LinkedText';
import { Text } from '@shared/components/Text';

const MOST_LARGE_EMOJI = 3;

interface Props {
  body?: string | null;
  mentions: Mention[];
}

export function Words({ body, mentions }: Props): ReactNode {
  if (!body) return null;
  if (isOnlyEmoji(body, MOST_LARGE_EMOJI)) return <Text variant="hero">{body}</Text>;

  return <LinkedText mentions={mentions}>{body}</LinkedText>;
}
