import { splitAtMentions, type Mention } from '@tapri/contract';
import { escapeRegExp } from 'es-toolkit';
import type { ReactNode } from 'react';
import ParsedText from 'react-native-parsed-text';

import { useDevice } from '../device/useDevice';
import { colors } from '../theme/tokens';
import { findLinks } from '../utils/links';
import { MentionLink } from './MentionLink';
import { Text } from './Text';
import { useToast } from './Toast';

const LINK_STYLE = { color: colors.blue, textDecorationLine: 'underline' } as const;

interface Props {
  children: string;
  mentions?: Mention[];
}

/** A member's text, with its links and mentions made tappable. */
export function LinkedText({ children: text, mentions = [] }: Props): ReactNode {
  if (mentions.length === 0) return <WithLinks text={text} />;

  return (
    <Text className="max-w-full">
      {splitAtMentions(text, mentions).map((part, index) =>
        typeof part === 'string' ? (
          <WithLinks key={index} text={part} />
        ) : (
          <MentionLink key={index} mention={part} />
        ),
      )}
    </Text>
  );
}

function WithLinks({ text }: { text: string }): ReactNode {
  const device = useDevice();
  const toast = useToast();
  const links = findLinks(text);

  if (links.size === 0) return <Text className="max-w-full">{text}</Text>;

  // ParsedText's own patterns can take seconds, so it is told the exact links. The longest go
  // first, in case one link is the start of another.
  const written = [...links.keys()].sort((one, other) => other.length - one.length);
  const pattern = new RegExp(written.map(escapeRegExp).join('|'));

  function open(link: string): void {
    device.links.open(links.get(link) ?? link).catch(toast.showError);
  }

  return (
    <Text className="max-w-full">
      <ParsedText parse={[{ pattern, role: 'link', style: LINK_STYLE, onPress: open }]}>
        {text}
      </ParsedText>
    </Text>
  );
}
