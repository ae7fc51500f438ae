import { LANGUAGES } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@shared/components/ChoiceRow';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { LANGUAGE_NAMES } from '@shared/i18n/language';

import { useLanguageChoice } from '../hooks/useLanguageChoice';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const [chosen, choose] = useLanguageChoice();

  return (
    <Screen>
      <Header title={t('settings.language.title')} />

      <ScrollBody>
        <RowGroup>
          {[null, ...LANGUAGES].map(choice => (
            <ChoiceRow
              role="radio"
              key={choice ?? 'phone'}
              title={choice ? LANGUAGE_NAMES[choice] : t('settings.language.phone')}
              isChosen={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </RowGroup>
        <Note>{t('settings.language.hint')}</Note>
      </ScrollBody>
    </Screen>
  );
}
