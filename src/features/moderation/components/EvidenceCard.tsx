import type { Evidence, PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@features/friends';
import { Text } from '@shared/components/Text';
import type { Color } from '@shared/theme/tokens';

import { EvidenceView } from './EvidenceView';

interface Props {
  item: Evidence & { author: PublicProfile };
  facts: string[];
  color: Color;
  children: ReactNode;
}

/** What a case and a past decision both show: who it is about, and the evidence. */
export function EvidenceCard({ item, facts, color, children }: Props): ReactNode {
  return (
    <View className="mx-4 mb-3 rounded-card bg-surface py-4">
      <Text variant="overline" color={color} className="px-4">
        {facts.join(' · ')}
      </Text>
      <PersonRow profile={item.author} />

      <View className="gap-3 px-4">
        <EvidenceView evidence={item} authorName={item.author.display_name} />
        {children}
      </View>
    </View>
  );
}
