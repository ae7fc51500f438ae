import { LANGUAGES, type Language } from '@tapri/contract';
import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { LANGUAGE_KEY, LANGUAGE_NAMES, useLanguage } from '@shared/i18n/language';
import { useAccount } from '@shared/session/useSession';
import { createStorage } from '@shared/storage/storage';

/** Offers each other language to someone who cannot reach Settings yet. */
export function LanguageSwitch(): ReactNode {
  const { i18n } = useTranslation();
  const { storage } = useDevice();
  const { log } = useAccount();
  const toast = useToast();
  const others = without(LANGUAGES, useLanguage());

  function choose(language: Language): void {
    createStorage(storage, log).write(LANGUAGE_KEY, language).catch(toast.showError);
    void i18n.changeLanguage(language);
  }

  return others.map(language => (
    <Button
      key={language}
      variant="secondary"
      size="small"
      icon="translate"
      label={LANGUAGE_NAMES[language]}
      onPress={() => choose(language)}
    />
  ));
}
