import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { PickerField } from '@shared/components/PickerField';

interface Props {
  people: Person[];
  payerId: string;
  onChange: (id: string) => void;
}

export interface Person {
  profile: PublicProfile;
  /** "You" for the member. */
  name: string;
}

export function PayerField({ people, payerId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const payer = people.find(({ profile }) => profile.id === payerId);

  function open(): void {
    dialogs.showMenu({
      title: t('bills.form.payer'),
      actions: people.map(({ profile: { id }, name }) => ({
        label: name,
        icon: id === payerId ? 'radio-button-checked' : 'radio-button-unchecked',
        onPress: () => onChange(id),
      })),
    });
  }

  return (
    <PickerField
      label={t('bills.form.payer')}
      value={payer?.name ?? t('messages.someone')}
      icon="expand-more"
      onOpen={open}
    />
  );
}
