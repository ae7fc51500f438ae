import type { PlaceCard } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SEND } from '@features/messages';
import { PlacePicker, type PickedPlace } from '@features/places';
import type { CardFormProps } from '@shared/cards/cardKind';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import { useSession } from '@shared/session/useSession';
import { toSharedPoint } from '@shared/utils/points';

import { SharedPlace } from '../components/SharedPlace';

/** Nothing goes until the member has seen the very card that the others will. */
export function SendPlaceScreen({ chatId }: CardFormProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const [card, setCard] = useState<PlaceCard | null>(null);
  const [isPicking, setIsPicking] = useState(true);

  // Nothing is left to show once the card has gone, or the picker was closed without a place.
  useLeaveWhenSaved({ isStarted: false, isSaved: !card && !isPicking });

  function pick(place: PickedPlace): void {
    setCard({ kind: 'place', name: place.name, ...toSharedPoint(place) });
  }

  function send(): void {
    outbox.add(SEND, { chatId, content: { card } });
    setCard(null);
  }

  return (
    <Screen>
      <Header title={t('cards.place.new')} />
      {card && (
        <>
          <ScrollBody>
            <Section title={t('cards.place.preview')}>
              <View className="max-w-full self-center rounded-bubble rounded-br-tail bg-bubble p-1 pb-3">
                <SharedPlace chatId={chatId} card={card} />
              </View>
            </Section>
            <Note>{t('cards.place.note')}</Note>
          </ScrollBody>
          <Footer>
            <Button
              variant="quiet"
              label={t('cards.place.change')}
              onPress={() => setIsPicking(true)}
            />
            <Button size="large" label={t('cards.place.send')} onPress={send} />
          </Footer>
        </>
      )}
      {isPicking && (
        <PlacePicker
          title={t('cards.place.new')}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
