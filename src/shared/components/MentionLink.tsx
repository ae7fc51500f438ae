import type { Mention } from '@tapri/contract';
import type { ReactNode } from 'react';

import { useNameText } from '../i18n/useNameText';
import { useAppNavigation } from '../navigation/routes';
import { Text } from './Text';

export function MentionLink({ mention }: { mention: Mention }): ReactNode {
  const navigation = useAppNavigation();
  const nameText = useNameText();

  return (
    <Text
      role="link"
      variant="strong"
      color="accent"
      onPress={() => navigation.navigate('MemberProfile', { profileId: mention.profile_id })}
    >
      {`@${nameText(mention.display_name)}`}
    </Text>
  );
}
