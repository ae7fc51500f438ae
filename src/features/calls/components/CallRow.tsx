import type { Call } from '@tapri/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useDates } from '@shared/i18n/useDates';
import { useNameText } from '@shared/i18n/useNameText';

import { useEnterCall } from '../hooks/useEnterCall';
import { describeDuration } from '../locales/describe';
import { faceOf } from '../store/selectors';
import { MEDIA_ICONS } from './icons';

const ARROWS = { incoming: 'call-received', outgoing: 'call-made' } as const;
const MISSED_ARROWS = { incoming: 'call-missed', outgoing: 'call-missed-outgoing' } as const;

export const CallRow = memo(function CallRow({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const enter = useEnterCall();
  const toast = useToast();
  const nameText = useNameText();
  const time = useDates().time(call.started_at);

  const { conversation_id, media, direction, status } = call;
  const face = faceOf(call);
  const isMissed = status === 'missed';
  const facts =
    status === 'ended' && call.duration_s > 0
      ? [time, describeDuration(call.duration_s, t)]
      : [t(`calls.outcome.${status}`), time];

  function callAgain(): void {
    if (call.has_left_group) toast.show(t('calls.leftGroup'));
    else enter({ conversation_id, media });
  }

  return (
    <ListRow
      title={nameText(face.display_name)}
      titleColor={isMissed && direction === 'incoming' ? 'danger' : 'text'}
      leading={<Avatar of={face} />}
      subtitle={
        <View className="flex-row items-center gap-1">
          <Icon
            name={(isMissed ? MISSED_ARROWS : ARROWS)[direction]}
            size={16}
            color={isMissed ? 'danger' : 'success'}
            label={t(`calls.direction.${direction}`)}
          />
          <Text variant="detail" color="secondary" className="shrink">
            {facts.join(' · ')}
          </Text>
        </View>
      }
      trailing={
        <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
          <Icon
            name={MEDIA_ICONS[media]}
            color={call.has_left_group ? 'secondary' : 'accent'}
            label={t(`calls.media.${media}`)}
          />
        </View>
      }
      onPress={callAgain}
    />
  );
});
