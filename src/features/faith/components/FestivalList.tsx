import type { Festival } from '@tapri/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';
import { fromDay } from '@shared/utils/days';

const SHOWN_AT_FIRST = 3;

export function FestivalList({
  festivals,
  today,
}: {
  festivals: Festival[];
  today: Date;
}): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? festivals : festivals.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title={t('faith.comingUp')}>
      <Card className="gap-2">
        {festivals.length === 0 && <Text color="secondary">{t('faith.noFestivals')}</Text>}

        {shown.map(festival => (
          <FestivalRow key={festival.date + festival.name} festival={festival} today={today} />
        ))}

        {festivals.length > SHOWN_AT_FIRST && (
          <Button
            variant="quiet"
            size="small"
            className="-mb-2"
            label={t(showsAll ? 'faith.showFewer' : 'common.showMore')}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Card>
    </Section>
  );
}

function FestivalRow({ festival, today }: { festival: Festival; today: Date }): ReactNode {
  const { t } = useTranslation();
  const date = fromDay(festival.date);

  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="min-w-12 items-center rounded-xl bg-raised px-2 py-1">
        <Text variant="caption" color="secondary">
          {format(date, 'MMM')}
        </Text>
        <Text variant="strong">{format(date, 'd')}</Text>
      </View>

      <Text variant="strong" className="flex-1">
        {festival.name}
      </Text>

      <View className="max-w-[30%] items-end">
        <Text variant="caption" color="secondary">
          {t('faith.inDays', { count: differenceInCalendarDays(date, today) })}
        </Text>
        {festival.is_expected && (
          <Text variant="caption" color="accent">
            {t('faith.expected')}
          </Text>
        )}
      </View>
    </View>
  );
}
