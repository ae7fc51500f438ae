import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { ChoiceRow } from '@shared/components/ChoiceRow';
import { Footer } from '@shared/components/Footer';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';

import { useReasons } from '../hooks/useReasons';

interface Props {
  question: string;
  isSending: boolean;
  onSend: (reason: string) => void;
}

export function ReasonForm({ question, isSending, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState('');
  const reasons = useReasons();

  return (
    <>
      <ScrollBody>
        <Text variant="strong">{question}</Text>
        <RowGroup>
          {[...reasons].map(([reason, label]) => (
            <ChoiceRow
              role="radio"
              key={reason}
              title={label}
              isChosen={reason === chosen}
              onPress={() => setChosen(reason)}
            />
          ))}
        </RowGroup>
        <Note>{t('moderation.privacy')}</Note>
      </ScrollBody>
      <Footer>
        <Button
          size="large"
          label={t('moderation.send')}
          disabled={chosen === ''}
          isBusy={isSending}
          onPress={() => onSend(chosen)}
        />
      </Footer>
    </>
  );
}
