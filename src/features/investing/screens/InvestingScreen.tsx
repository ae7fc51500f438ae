import { LAUNCHER_CATEGORIES, type Launcher } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';

import { LauncherCard } from '../components/LauncherCard';
import { useLaunchers } from '../hooks/useLaunchers';

export function InvestingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useLaunchers();

  return (
    <Screen>
      <Header title={t('investing.title')} />

      <ScrollBody>
        <Note>{t('investing.risk')}</Note>
        <QueryView query={query} skeleton="cards">
          {launchers =>
            categoriesIn(launchers).map(category => (
              <Section key={category} title={t(`investing.${category}`)}>
                {launchers
                  .filter(launcher => launcher.category === category)
                  .map(launcher => (
                    <LauncherCard key={launcher.name} launcher={launcher} />
                  ))}
              </Section>
            ))
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

/** A member under 18 is sent no crypto cards, and so gets no heading for them. */
function categoriesIn(launchers: Launcher[]): Launcher['category'][] {
  return LAUNCHER_CATEGORIES.filter(name => launchers.some(({ category }) => category === name));
}
