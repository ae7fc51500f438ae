import { FARE_BASES, type RideQuote } from '@tapri/contract';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@shared/components/Note';

/** Says what each vehicle's fares were worked out from. */
export function BasisNote({ quotes }: { quotes: RideQuote[] }): ReactNode {
  const { t } = useTranslation();

  const lines = FARE_BASES.flatMap(basis => {
    const names = quotes
      .filter(quote => quote.basis === basis)
      .map(quote => t(`rides.vehicles.${quote.vehicle}`));

    return names.length > 0 ? t(`rides.bases.${basis}`, { vehicles: uniq(names).join(', ') }) : [];
  });

  return <Note>{[...lines, t('rides.finalFare')].join('\n')}</Note>;
}
