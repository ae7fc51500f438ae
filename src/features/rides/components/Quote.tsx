import type { RideQuote } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedPlace } from '@features/places';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

import { addressOf } from '../trip';
import { FareQuestion } from './FareQuestion';
import { QuoteCard } from './QuoteCard';

interface Props {
  quote: RideQuote;
  drop: PickedPlace;
  /** Where a report of its real fare counts. Without one, the member is not asked. */
  city?: string;
  isLowest: boolean;
}

/** Opens its provider, and then asks what the provider quoted. */
export function Quote({ quote, drop, city, isLowest }: Props): ReactNode {
  const { t } = useTranslation();
  const { clipboard, links } = useDevice();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const { provider, vehicle, tariff_fare, android_package } = quote;

  function open(): void {
    if (android_package !== null) {
      clipboard.copy(addressOf(drop));
      toast.show(t('rides.dropCopied', { provider }));
    }

    links
      .openApp({ url: quote.deep_link, android_package })
      .then(() => setIsAsking(true), toast.showError);
  }

  return (
    <>
      <QuoteCard quote={quote} isLowest={isLowest} onPress={open} />
      {isAsking && city !== undefined && tariff_fare !== undefined && (
        <FareQuestion
          subject={{ provider, vehicle, city, tariff_fare }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
