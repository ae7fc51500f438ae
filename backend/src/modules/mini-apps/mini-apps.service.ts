import type { Language, MiniApp } from '@tapri/contract';

import { MINI_APPS } from './mini-apps.data';

export function listMiniApps(language: Language): MiniApp[] {
  return MINI_APPS.map(({ id, icon, title, description, url }) => ({
    id,
    icon,
    title: title[language],
    description: description[language],
    url: url[language],
  }));
}
