import type { RideQuote } from '@tapri/contract';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { formatRupees } from '@shared/utils/money';

/** The one figure that is no guess, for each vehicle that has an official tariff. */
export function MeterFares({ quotes }: { quotes: RideQuote[] }): ReactNode {
  const { t } = useTranslation();

  const fares = uniqBy(quotes, quote => quote.vehicle).flatMap(({ basis, vehicle, tariff_fare }) =>
    basis === 'official' && tariff_fare
      ? `${t(`rides.vehicles.${vehicle}`)}\u00a0${formatRupees(tariff_fare)}`
      : [],
  );
  if (fares.length === 0) return null;

  return (
    <RowGroup>
      <ListRow
        title={fares.join(' · ')}
        titleLines={3}
        subtitle={t('rides.meter')}
        leading={<IconBadge icon="speed" color="success" />}
      />
    </RowGroup>
  );
}
