import { formatIdentifier, isEmail } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { FieldError } from '@shared/components/FieldError';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useErrorText } from '@shared/i18n/useErrorText';
import type { ScreenProps } from '@shared/navigation/routes';

import { CodeBoxes } from '../components/CodeBoxes';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { useResendCode } from '../hooks/useResendCode';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { identifier } = route.params;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const entry = useCodeEntry(identifier);
  const { secondsLeft, isSending, resend } = useResendCode(identifier);

  return (
    <Screen>
      <Header />

      <ScrollBody>
        <Text role="heading" variant="display">
          {t('auth.codeTitle')}
        </Text>
        <Text color="secondary">
          {t('auth.codeSentTo', { identifier: formatIdentifier(identifier) })}
        </Text>
        <CodeBoxes code={entry.code} onChange={entry.enter} />
        {entry.error && <FieldError>{errorText(entry.error)}</FieldError>}
        {secondsLeft > 0 ? (
          <Text variant="detail" color="secondary" className="py-3 text-center">
            {t('auth.resendIn', { seconds: secondsLeft })}
          </Text>
        ) : (
          <Button variant="quiet" label={t('auth.resend')} isBusy={isSending} onPress={resend} />
        )}
        {secondsLeft === 0 && !isEmail(identifier) && <Note>{t('auth.noText')}</Note>}
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t('auth.verify')}
          disabled={!entry.isComplete}
          isBusy={entry.isChecking}
          onPress={entry.submit}
        />
      </Footer>
    </Screen>
  );
}
