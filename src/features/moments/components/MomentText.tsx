import { useRecyclingState } from '@shopify/flash-list';
import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LikeSurface } from '@features/posts';
import { Button } from '@shared/components/Button';
import { LinkedText } from '@shared/components/LinkedText';
import { Text } from '@shared/components/Text';

const FOLDED_LINES = 6;
const LONG_TEXT = 400;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** A Moment's words. Long ones are folded, and empty lines never pile up. */
export function MomentText({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useRecyclingState(false, [post.id]);
  if (post.text === null) return null;

  const lines = post.text
    .split(LINE_BREAK)
    .filter((line, index, all) => line.trim() || all[index - 1]?.trim());
  const text = lines.join('\n');
  const isLong = lines.length > FOLDED_LINES || text.length > LONG_TEXT;

  return (
    <>
      <LikeSurface post={post} className="relative">
        <Text numberOfLines={isLong && !isOpen ? FOLDED_LINES : undefined}>
          <LinkedText>{text}</LinkedText>
        </Text>
      </LikeSurface>
      {isLong && (
        <Button
          variant="quiet"
          size="small"
          label={t(isOpen ? 'moments.readLess' : 'moments.readMore')}
          onPress={() => setIsOpen(!isOpen)}
          className="-my-2 -ml-4 self-start"
        />
      )}
    </>
  );
}
