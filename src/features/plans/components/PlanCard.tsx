import { isPlanOver, type Plan } from '@tapri/contract';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsClosed } from '@features/answers';
import { HourForecast } from '@features/weather';
import type { CardProps } from '@shared/cards/cardKind';
import { BubbleButton, BubbleFrame } from '@shared/components/BubbleCard';
import { ChaiGlass } from '@shared/components/ChaiGlass';
import { Text } from '@shared/components/Text';
import { useNow } from '@shared/hooks/useNow';
import { useAppNavigation } from '@shared/navigation/routes';

import { useStartText } from '../hooks/usePlans';
import { AnswerButtons } from './AnswerButtons';
import { WhoIsComing } from './WhoIsComing';

export function PlanCard({ card: plan, message, onLongPress }: CardProps<Plan>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startText = useStartText();
  const isCalledOff = useIsClosed(message);
  const isOpen = !isPlanOver(plan, useNow()) && !isCalledOff;
  const ending = isCalledOff ? 'calledOff' : 'over';
  const drop = plan.place?.point && { ...plan.place.point, name: plan.place.name };

  return (
    <BubbleFrame>
      <View accessible className="flex-row items-center gap-2">
        <ChaiGlass size={52} color={isOpen ? 'accent' : 'secondary'} isSteaming={isOpen} />
        <View className="flex-1">
          <Text variant="title" className={clsx(isCalledOff && 'line-through')}>
            {plan.title}
          </Text>
          <Text variant="detail" color="secondary">
            {compact([startText(plan), plan.place?.name]).join(' · ')}
          </Text>
        </View>
      </View>
      {isOpen && drop && <HourForecast point={drop} time={plan.starts_at} />}
      {message && (
        <WhoIsComing
          message={message}
          title={plan.title}
          ending={isOpen ? undefined : ending}
          onLongPress={onLongPress}
        />
      )}
      {isOpen && message && <AnswerButtons message={message} onLongPress={onLongPress} />}
      {isOpen && drop && (
        <BubbleButton
          label={t('cards.plan.rides')}
          onPress={() => navigation.navigate('Rides', { drop })}
          onLongPress={onLongPress}
        />
      )}
    </BubbleFrame>
  );
}
