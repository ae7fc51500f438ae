import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { SearchField } from '@shared/components/SearchField';
import type { ScreenProps } from '@shared/navigation/routes';

import { ProductResults } from '../components/ProductResults';

export function PricesScreen({ route }: ScreenProps<'Prices'>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(route.params?.search ?? '');
  const search = typed.trim();

  return (
    <Screen>
      <Header title={t('prices.title')} />

      <View className="px-4 pb-3">
        <SearchField
          autoFocus={!route.params}
          label={t('prices.search')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>

      {search === '' ? (
        <ScrollBody>
          <EmptyState icon="sell" title={t('prices.start')} hint={t('prices.startHint')} />
        </ScrollBody>
      ) : (
        <ProductResults search={search} />
      )}
    </Screen>
  );
}
