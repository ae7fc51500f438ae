import type { PriceComparison } from '@tapri/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';

import { useProductSearch } from '../hooks/usePrices';
import { toProducts } from '../products';
import { ProductCard } from './ProductCard';

export function ProductResults({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const query = useProductSearch(search);

  if (query.data?.is_catalogue_empty) {
    return (
      <EmptyState
        icon="storefront"
        title={t('prices.noCatalogue')}
        hint={t('prices.noCatalogueHint')}
      />
    );
  }
  if (query.data?.items.length === 0) {
    return <EmptyState icon="search-off" title={t('prices.empty')} hint={t('prices.emptyHint')} />;
  }

  return (
    <QueryView query={query} skeleton="cards">
      {({ items }) => <Products items={items} />}
    </QueryView>
  );
}

/** Apart from the search, which renders at every key. */
const Products = memo(function Products({ items }: Pick<PriceComparison, 'items'>): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {toProducts(items).map(product => (
        <ProductCard key={product.id} product={product} />
      ))}
      <Note>{t('prices.note')}</Note>
    </>
  );
});
