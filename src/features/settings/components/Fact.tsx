import type { FactName } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';

const ICONS: Record<FactName, IconName> = {
  account: 'person',
  messages: 'chat-bubble',
  posts: 'image',
  health: 'favorite',
  reports: 'flag',
  signIns: 'lock',
  phoneCopy: 'smartphone',
  callMedia: 'call',
  contacts: 'contacts',
  fares: 'local-taxi',
  location: 'place',
  exportedAccount: 'person',
  exportedWords: 'chat-bubble',
  exportedFiles: 'image',
  exportedHealth: 'favorite',
  goesAtOnce: 'bolt',
  goesSoon: 'schedule',
  messagesStay: 'chat-bubble',
  reportsStay: 'flag',
};

/** One point about a member's data, in plain words. */
export function Fact({ name }: { name: FactName }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible className="flex-row gap-3">
      <Icon name={ICONS[name]} size={22} color="secondary" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{t(`settings.facts.${name}.title`)}</Text>
        <Text variant="detail" color="secondary">
          {t(`settings.facts.${name}.text`)}
        </Text>
      </View>
    </View>
  );
}
