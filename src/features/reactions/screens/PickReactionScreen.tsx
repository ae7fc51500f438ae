import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRespond } from '@features/messages';
import { ChipRow } from '@shared/components/Chip';
import { EmojiButton } from '@shared/components/EmojiButton';
import { Header } from '@shared/components/Header';
import { List } from '@shared/components/List';
import { Screen } from '@shared/components/Screen';
import type { ScreenProps } from '@shared/navigation/routes';

import { EMOJI_GROUPS, emojiIn, type EmojiGroup } from '../store/emojiGroups';

const COLUMNS = 7;

export function PickReactionScreen({ route, navigation }: ScreenProps<'PickReaction'>): ReactNode {
  const { t } = useTranslation();
  const respond = useRespond(route.params.message);
  const [group, setGroup] = useState<EmojiGroup>('smileys');

  function pick(emoji: string): void {
    respond({ emoji });
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title={t('reactions.more')} />
      <View className="px-4 pb-2">
        <ChipRow
          options={EMOJI_GROUPS}
          selected={group}
          labelOf={option => t(`reactions.groups.${option}`)}
          onSelect={setGroup}
        />
      </View>

      <List
        key={group}
        data={emojiIn(group)}
        numColumns={COLUMNS}
        keyExtractor={emoji => emoji}
        renderItem={({ item: emoji }) => (
          <View className="items-center py-1">
            <EmojiButton emoji={emoji} onPress={() => pick(emoji)} />
          </View>
        )}
      />
    </Screen>
  );
}
