import { languageSchema, type Language } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@shared/device/useDevice';
import { LANGUAGE_KEY } from '@shared/i18n/language';
import { useSaved } from '@shared/session/useSaved';

/** Null follows the phone. */
type Choice = Language | null;

export function useLanguageChoice(): [Choice | undefined, (choice: Choice) => void] {
  const { i18n } = useTranslation();
  const { locale } = useDevice();
  const [saved, save] = useSaved(LANGUAGE_KEY, languageSchema.nullable());

  function choose(choice: Choice): void {
    save(choice);
    void i18n.changeLanguage(choice ?? locale.language());
  }

  return [saved, choose];
}
