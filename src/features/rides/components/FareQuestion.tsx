import { zodResolver } from '@hookform/resolvers/zod';
import { isLikelyFare, refuseAs, type FareReport } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { FormField } from '@shared/components/FormField';
import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

import { readFare } from '../fares';
import { FARE_REPORT } from '../store/kinds';

interface Props {
  subject: Omit<FareReport, 'fare'>;
  onClose: () => void;
}

/** Waits under a quote for the member to come back from its provider. */
export function FareQuestion({ subject, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const toast = useToast();
  const fareSchema = z
    .string()
    .refine(typed => isLikelyFare(readFare(typed), subject.tariff_fare), refuseAs('unlikely_fare'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ fare: fareSchema })),
    defaultValues: { fare: '' },
  });

  const send = handleSubmit(({ fare }) => {
    outbox.add(FARE_REPORT, { ...subject, fare: readFare(fare) });
    toast.show(t('rides.report.thanks'));
    onClose();
  });

  return (
    <Card className="gap-3">
      <FormField
        control={control}
        name="fare"
        label={t('rides.report.question', { provider: subject.provider })}
        hint={t('rides.report.hint')}
        prefix="₹"
        inputMode="decimal"
        onSubmitEditing={() => void send()}
      />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="quiet" label={t('rides.report.skip')} onPress={onClose} />
        <Button label={t('rides.report.send')} onPress={() => void send()} />
      </View>
    </Card>
  );
}
