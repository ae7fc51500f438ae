import { languageSchema, type Language, type Translated } from '@tapri/contract';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Process } from '../session/connection';
import { createStorage } from '../storage/storage';

/** Where the member's choice is saved. Without one, the app follows the phone. */
export const LANGUAGE_KEY = 'language';

export async function refreshLanguage(i18n: I18n, { device, log }: Process): Promise<void> {
  const storage = createStorage(device.storage, log);
  const chosen = await storage.read(LANGUAGE_KEY, languageSchema.nullable());
  const language = chosen ?? device.locale.language();

  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}

/** Each in its own script, so that a member can find theirs from any other. */
export const LANGUAGE_NAMES: Translated = { en: 'English', hi: 'हिंदी' };
