import { zodResolver } from '@hookform/resolvers/zod';
import { upiIdSchema } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { Button } from '@shared/components/Button';
import { Icon } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { Sheet } from '@shared/components/Sheet';
import { useSaved } from '@shared/session/useSaved';
import { useSession } from '@shared/session/useSession';
import { blankOr } from '@shared/utils/blankOr';

import { SET_UPI_ID } from '../../store/kinds';
import { UpiIdField } from '../UpiIdField';

const formSchema = z.object({ upi_id: blankOr(upiIdSchema) });

/** The UPI ID at which this chat can pay the member. */
export function UpiIdRow({ chatId, upiId }: { chatId: string; upiId?: string }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const [savedUpiId, saveUpiId] = useSaved('upiId', upiIdSchema);
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { upi_id: upiId ?? savedUpiId ?? '' },
  });

  const save = handleSubmit(({ upi_id = null }) => {
    outbox.add(SET_UPI_ID, { chatId, upi_id });
    if (upi_id) saveUpiId(upi_id);
    setIsEditing(false);
  });

  return (
    <>
      <ListRow
        title={t('bills.upiId.label')}
        subtitle={upiId ?? t('bills.upiId.add')}
        leading={<IconBadge icon="qr-code-2" />}
        trailing={<Icon name="edit" size={20} color="secondary" />}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isOpen={isEditing} title={t('bills.upiId.title')} onClose={() => setIsEditing(false)}>
        <View className="gap-4 px-4">
          <UpiIdField control={control} name="upi_id" />
          <Button size="large" label={t('messages.save')} onPress={() => void save()} />
        </View>
      </Sheet>
    </>
  );
}
