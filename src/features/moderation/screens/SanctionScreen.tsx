import { isContent } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@shared/components/ChoiceRow';
import { RowGroup } from '@shared/components/RowGroup';
import { SwitchRow } from '@shared/components/SwitchRow';
import type { ScreenProps } from '@shared/navigation/routes';

import { ReasonEditor } from '../components/ReasonEditor';
import { useSettleCase } from '../hooks/useQueue';

interface Choice {
  verdict: 'warn' | 'suspend' | 'ban';
  days?: number;
}

const WARNING: Choice = { verdict: 'warn' };
const CHOICES: Choice[] = [
  WARNING,
  { verdict: 'suspend', days: 1 },
  { verdict: 'suspend', days: 7 },
  { verdict: 'suspend', days: 30 },
  { verdict: 'ban' },
];

export function SanctionScreen({ route }: ScreenProps<'Sanction'>): ReactNode {
  const { item } = route.params;
  const { t } = useTranslation();
  const settling = useSettleCase(item.id);
  const [chosen, setChosen] = useState(WARNING);
  const [hide, setHides] = useState(true);

  function labelOf({ verdict, days = 0 }: Choice): string {
    return verdict === 'suspend'
      ? t('moderation.sanction.suspend', { count: days })
      : t(`moderation.sanction.${verdict}`);
  }

  return (
    <ReasonEditor
      title={item.author.display_name}
      label={t('moderation.reason')}
      hint={t('moderation.sanction.hint')}
      submitLabel={labelOf(chosen)}
      onSubmit={reason => settling.mutateAsync({ ...chosen, hide, reason })}
    >
      <RowGroup>
        {CHOICES.map(choice => (
          <ChoiceRow
            role="radio"
            key={labelOf(choice)}
            title={labelOf(choice)}
            isChosen={choice === chosen}
            onPress={() => setChosen(choice)}
          />
        ))}
      </RowGroup>
      {isContent(item.target_type) && (
        <RowGroup>
          <SwitchRow
            title={t('moderation.sanction.hide')}
            hint={t('moderation.sanction.hideHint')}
            isOn={hide}
            onChange={setHides}
          />
        </RowGroup>
      )}
    </ReasonEditor>
  );
}
