import {
  completeMention,
  isDeletedProfile,
  mentionBeingTyped,
  type PublicProfile,
} from '@tapri/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

const MOST_SUGGESTED = 8;

interface Props {
  /** Those who can be mentioned here, the likeliest first. */
  people: PublicProfile[];
  text: string;
  caret: number;
  onChangeText: (text: string) => void;
}

/** Goes above a text box. While an @ is being typed, it offers people by name or handle. */
export function MentionSuggestions({ people, text, caret, onChangeText }: Props): ReactNode {
  const typed = mentionBeingTyped(text, caret)?.toLowerCase();
  if (typed === undefined) return null;

  const matches = people.filter(person => !isDeletedProfile(person) && answersTo(person, typed));
  if (matches.length === 0) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-40 grow-0 rounded-card bg-surface"
    >
      {matches.slice(0, MOST_SUGGESTED).map(person => (
        <ListRow
          key={person.id}
          leading={<Avatar of={person} size="small" />}
          title={person.display_name}
          subtitle={`@${person.handle}`}
          onPress={() => onChangeText(completeMention(text, caret, person.handle))}
        />
      ))}
    </ScrollView>
  );
}

function answersTo({ handle, display_name }: PublicProfile, typed: string): boolean {
  return [handle, ...display_name.toLowerCase().split(' ')].some(word => word.startsWith(typed));
}
