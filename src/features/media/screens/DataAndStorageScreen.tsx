import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@shared/components/Header';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { SwitchRow } from '@shared/components/SwitchRow';
import { Text } from '@shared/components/Text';

import { SpaceUsed } from '../components/SpaceUsed';
import { CONTENTS, NETWORKS, useAutoDownloadChoices } from '../hooks/useAutoDownload';

export function DataAndStorageScreen(): ReactNode {
  const { t } = useTranslation();
  const [choices, choose] = useAutoDownloadChoices();

  return (
    <Screen>
      <Header title={t('media.data.title')} />

      <ScrollBody>
        <SpaceUsed />

        {choices &&
          NETWORKS.map(network => (
            <Section key={network} title={t(`media.data.networks.${network}`)}>
              <RowGroup>
                {CONTENTS.map(content => (
                  <SwitchRow
                    key={content}
                    title={t(`media.data.contents.${content}.title`)}
                    hint={t(`media.data.contents.${content}.hint`)}
                    isOn={choices[network].includes(content)}
                    onChange={() =>
                      choose({ ...choices, [network]: xor(choices[network], [content]) })
                    }
                  />
                ))}
              </RowGroup>
            </Section>
          ))}

        <Text variant="detail" color="secondary">
          {t('media.data.note')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
