import { useRecyclingState } from '@shopify/flash-list';
import type { Mention } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { LinkedText } from '@shared/components/LinkedText';
import { Text } from '@shared/components/Text';

const FOLDED_LINES = 6;
const LONG_TEXT = 400;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

interface Props {
  children: string;
  mentions?: Mention[];
}

/** A Moment's or a comment's words. Long ones are folded, and empty lines never pile up. */
export function FoldedText({ children: written, mentions }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useRecyclingState(false, [written]);

  const lines = written
    .split(LINE_BREAK)
    .filter((line, index, all) => line.trim() || all[index - 1]?.trim());
  const text = lines.join('\n');
  const isLong = lines.length > FOLDED_LINES || text.length > LONG_TEXT;

  return (
    <View className="gap-2">
      <Text numberOfLines={isLong && !isOpen ? FOLDED_LINES : undefined}>
        <LinkedText mentions={mentions}>{text}</LinkedText>
      </Text>
      {isLong && (
        <Button
          variant="quiet"
          size="small"
          label={t(isOpen ? 'posts.readLess' : 'posts.readMore')}
          onPress={() => setIsOpen(!isOpen)}
          className="-my-2 -ml-4 self-start"
        />
      )}
    </View>
  );
}
