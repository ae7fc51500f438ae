import { splitAtMentions, type Mention } from '@tapri/contract';
import { escapeRegExp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import ParsedText from 'react-native-parsed-text';

import { useDevice } from '../device/useDevice';
import { colors, fonts } from '../theme/tokens';
import { runsOf } from '../utils/emphasis';
import { findLinks } from '../utils/links';
import { MentionLink } from './MentionLink';
import { Text } from './Text';
import { useToast } from './Toast';

const LINK_STYLE = { color: colors.blue, textDecorationLine: 'underline' } as const;

const STYLES = {
  bold: { fontFamily: fonts.strong },
  italic: { fontFamily: fonts.italic },
  struck: { textDecorationLine: 'line-through' },
} as const;

interface Props {
  children: string;
  mentions?: Mention[];
}

/** A member's text with its emphasis drawn, and its links and mentions made tappable. */
export function LinkedText({ children: text, mentions = [] }: Props): ReactNode {
  return (
    <Text className="max-w-full">
      {runsOf(text).map((run, place) => (
        <NativeText key={place} style={run.emphases.map(emphasis => STYLES[emphasis])}>
          <WithMentions text={run.text} mentions={mentions} />
        </NativeText>
      ))}
    </Text>
  );
}

function WithMentions({ text, mentions }: { text: string; mentions: Mention[] }): ReactNode {
  return splitAtMentions(text, mentions).map((part, place) =>
    typeof part === 'string' ? (
      <WithLinks key={place} text={part} />
    ) : (
      <MentionLink key={place} mention={part} />
    ),
  );
}

function WithLinks({ text }: { text: string }): ReactNode {
  const device = useDevice();
  const toast = useToast();
  const links = findLinks(text);

  if (links.size === 0) return text;

  // ParsedText's own patterns can take seconds, so it is told the exact links. The longest go
  // first, in case one link is the start of another.
  const written = [...links.keys()].sort((one, other) => other.length - one.length);
  const pattern = new RegExp(written.map(escapeRegExp).join('|'));

  function open(link: string): void {
    device.links.open(links.get(link) ?? link).catch(toast.showError);
  }

  return (
    <ParsedText parse={[{ pattern, role: 'link', style: LINK_STYLE, onPress: open }]}>
      {text}
    </ParsedText>
  );
}
