import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Section } from '@shared/components/Section';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

import { useStoreSearches } from '../hooks/usePrices';

export function StoreLinks({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();
  const stores = useStoreSearches().data;

  function searchAt(urlTemplate: string): void {
    links.open(urlTemplate.replaceAll('{q}', encodeURIComponent(search))).catch(toast.showError);
  }

  if (!stores) return null;

  return (
    <Section title={t('prices.otherStores')}>
      <View className="flex-row flex-wrap gap-2">
        {stores.map(({ store, url_template }) => (
          <Button
            key={store}
            role="link"
            variant="secondary"
            size="small"
            label={store}
            onPress={() => searchAt(url_template)}
          />
        ))}
      </View>
    </Section>
  );
}
