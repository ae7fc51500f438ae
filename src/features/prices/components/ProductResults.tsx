import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@shared/components/EmptyState';
import { List } from '@shared/components/List';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';

import { useProductSearch, type Findings } from '../hooks/usePrices';
import type { Product } from '../products';
import { ProductCard } from './ProductCard';
import { StoreLinks } from './StoreLinks';

export function ProductResults({ search }: { search: string }): ReactNode {
  const query = useProductSearch(search);

  return (
    <List
      data={query.data?.products}
      keyExtractor={product => product.id}
      renderItem={renderProduct}
      ListFooterComponent={
        <View className="gap-4 px-4 pt-1">
          <QueryView query={query} skeleton="cards">
            {findings => <Outcome {...findings} />}
          </QueryView>
          <StoreLinks search={search} />
        </View>
      }
    />
  );
}

function renderProduct({ item }: { item: Product }): ReactElement {
  return (
    <View className="px-4 pb-3 pt-1">
      <ProductCard product={item} />
    </View>
  );
}

/** A note on the prices above it, or why there are none. */
function Outcome({ products, isCatalogueEmpty }: Findings): ReactNode {
  const { t } = useTranslation();

  if (isCatalogueEmpty) {
    return (
      <EmptyState
        icon="storefront"
        title={t('prices.noCatalogue')}
        hint={t('prices.noCatalogueHint')}
      />
    );
  }
  if (products.length === 0) {
    return <EmptyState icon="search-off" title={t('prices.empty')} hint={t('prices.emptyHint')} />;
  }

  return <Note>{t('prices.note')}</Note>;
}
