import type { Call } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Text } from '@shared/components/Text';
import { useSession } from '@shared/session/useSession';
import { firstNameOf } from '@shared/utils/names';

import { peopleBeingRung } from '../store/selectors';

/** Those in a group who have not answered yet, and whether the phone of each is ringing. */
export function RungPeople({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const people = peopleBeingRung(call).filter(({ profile }) => profile.id !== memberId);

  if (people.length === 0) return null;

  return (
    <ScrollView horizontal tabIndex={0} className="grow-0" contentContainerClassName="gap-2">
      {people.map(({ profile, has_rung }) => (
        <View
          key={profile.id}
          accessible
          className="flex-row items-center gap-2 rounded-full bg-surface py-1.5 pl-1.5 pr-4"
        >
          <Avatar of={profile} size="small" />
          <View>
            <Text variant="label">{firstNameOf(profile.display_name)}</Text>
            <Text variant="caption" color={has_rung ? 'success' : 'secondary'}>
              {t(has_rung ? 'calls.status.ringing' : 'calls.status.calling')}
            </Text>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}
