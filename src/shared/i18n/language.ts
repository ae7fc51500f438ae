import { languageSchema, type Language } from '@tapri/contract';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Device } from '../device/types';
import { createAccountStorage } from '../session/accountStorage';

/** Where the choice made in Settings is saved. Without one, the app follows the phone. */
export const LANGUAGE_KEY = 'language';

export async function refreshLanguage(i18n: I18n, { storage, locale }: Device): Promise<void> {
  const chosen = await createAccountStorage(storage).read(LANGUAGE_KEY, languageSchema);
  const language = chosen ?? locale.language();

  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
