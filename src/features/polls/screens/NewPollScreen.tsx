import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CardFormProps } from '@shared/cards/cardKind';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { SwitchRow } from '@shared/components/SwitchRow';

import { usePollForm } from '../hooks/usePollForm';

export function NewPollScreen({ chatId }: CardFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, shownOptions, submit, isBusy } = usePollForm(chatId);
  const { value: isMultiple, onChange: setMultiple } = useController({
    control,
    name: 'multiple',
  }).field;

  return (
    <Screen>
      <Header title={t('cards.poll.new')} />

      <ScrollBody>
        <FormField
          control={control}
          name="question"
          label={t('cards.poll.question')}
          placeholder={t('cards.poll.example')}
          autoFocus
        />
        <Section title={t('cards.poll.options')}>
          {range(shownOptions).map(index => (
            <FormField
              key={index}
              control={control}
              name={`options.${index}`}
              label={t('cards.poll.option', { number: index + 1 })}
              placeholder={t('cards.poll.option', { number: index + 1 })}
              hidesLabel
            />
          ))}
        </Section>
        <RowGroup>
          <SwitchRow
            title={t('cards.poll.multiple')}
            hint={t('cards.poll.multipleHint')}
            isOn={isMultiple}
            onChange={setMultiple}
          />
        </RowGroup>
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t('cards.poll.send')}
          isBusy={isBusy}
          onPress={() => void submit()}
        />
      </Footer>
    </Screen>
  );
}
