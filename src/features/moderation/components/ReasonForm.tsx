import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';

interface Props {
  question: string;
  isSending: boolean;
  onSend: (reason: string) => void;
}

export function ReasonForm({ question, isSending, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState('');
  const reasons = Object.values(t('moderation.reasons', { returnObjects: true }));

  return (
    <>
      <ScrollBody>
        <Text variant="strong">{question}</Text>
        <RowGroup>
          {reasons.map(reason => (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={reason === chosen}
              title={reason}
              onPress={() => setChosen(reason)}
              leading={
                <Icon
                  name={reason === chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
                  color={reason === chosen ? 'accent' : 'secondary'}
                />
              }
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
