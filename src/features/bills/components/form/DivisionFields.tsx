import { amountOf, type Share } from '@tapri/contract';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { ChipRow } from '@shared/components/Chip';
import { ChoiceRow } from '@shared/components/ChoiceRow';
import { Input } from '@shared/components/Input';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';
import { formatPaise } from '@shared/utils/money';

import { typedFor, WAYS, type Division } from '../../store/division';
import type { Person } from './PayerField';

const ENTRIES = {
  exact: { sign: '₹', inputMode: 'decimal' },
  shares: { sign: '×', inputMode: 'numeric' },
} as const;

interface Props {
  people: Person[];
  division: Division;
  shares: Share[];
  onChange: (division: Division) => void;
}

export function DivisionFields({ people, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const { division, onChange } = row;

  return (
    <Section title={t('bills.form.people')}>
      <ChipRow
        options={WAYS}
        selected={division.way}
        labelOf={way => t(`bills.form.ways.${way}`)}
        onSelect={way => onChange({ ...division, way })}
      />
      <RowGroup>
        {people.map(person => (
          <ShareRow key={person.profile.id} {...person} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ShareRow({
  profile,
  name,
  division,
  shares,
  onChange,
}: Person & Omit<Props, 'people'>): ReactNode {
  const { t } = useTranslation();
  const { way, leftOutIds } = division;
  const paise = amountOf(shares, profile.id);
  const row = {
    title: name,
    subtitle: paise > 0 && way !== 'exact' ? formatPaise(paise) : undefined,
    leading: <Avatar of={profile} size="small" />,
  };

  if (way === 'equal') {
    return (
      <ChoiceRow
        {...row}
        role="checkbox"
        isChosen={!leftOutIds.includes(profile.id)}
        onPress={() => onChange({ ...division, leftOutIds: xor(leftOutIds, [profile.id]) })}
      />
    );
  }

  const entry = (
    <View className="w-28 flex-row items-center gap-1 rounded-xl bg-raised px-3">
      <Text color="secondary">{ENTRIES[way].sign}</Text>
      <Input
        aria-label={t(`bills.form.entry.${way}`, { name: profile.display_name })}
        value={typedFor(division, way, profile.id)}
        placeholder="0"
        inputMode={ENTRIES[way].inputMode}
        selectTextOnFocus
        onChangeText={typed =>
          onChange({ ...division, [way]: { ...division[way], [profile.id]: typed } })
        }
      />
    </View>
  );

  return <ListRow {...row} actions={entry} />;
}
