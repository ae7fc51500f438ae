import { AUDIENCES, type Audience } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Chip } from '@shared/components/Chip';
import { useAppNavigation } from '@shared/navigation/routes';

import { useCloseFriendIds } from '../hooks/useCloseFriendIds';

interface Props {
  audience: Audience;
  onChange: (audience: Audience) => void;
}

export function AudiencePicker({ audience, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useCloseFriendIds().data?.length;

  function choose(chosen: Audience): void {
    onChange(chosen);
    if (chosen === 'close_friends' && count === 0) navigation.navigate('CloseFriends');
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View
        role="radiogroup"
        aria-label={t('posts.whoSees')}
        className="shrink flex-row flex-wrap gap-x-2"
      >
        {AUDIENCES.map(option => (
          <Chip
            key={option}
            label={t(`posts.audiences.${option}`)}
            isSelected={option === audience}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {audience === 'close_friends' && (
        <Button
          variant="secondary"
          icon="edit"
          size="small"
          label={t('posts.closeFriends.edit', { count: count ?? 0 })}
          onPress={() => navigation.navigate('CloseFriends')}
        />
      )}
    </View>
  );
}
