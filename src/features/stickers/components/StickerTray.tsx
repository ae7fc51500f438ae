import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePickFiles } from '@features/media';
import type { TrayProps } from '@shared/cards/cardKind';
import { Icon } from '@shared/components/Icon';
import { RemoteImage } from '@shared/components/RemoteImage';
import { useToast } from '@shared/components/Toast';
import { Touchable } from '@shared/components/Touchable';
import { keepFile } from '@shared/outbox/keepFile';
import { useSession } from '@shared/session/useSession';

import { useOwnStickers } from '../hooks/useOwnStickers';
import { DRAWINGS } from '../store/drawings';
import { Drawing } from './StickerBubble';

const card = { kind: 'sticker' } as const;

export function StickerTray({ onSend }: TrayProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const toast = useToast();
  const pick = usePickFiles();
  const ownStickers = useOwnStickers();

  async function sendPicture(): Promise<void> {
    const [picture] = await pick.gallery('photo', 1);

    if (picture) onSend({ card }, [await keepFile(session, picture)]);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-52 grow-0 rounded-card bg-surface"
      contentContainerClassName="flex-row flex-wrap p-1"
    >
      <Cell
        label={t('cards.sticker.fromPicture')}
        onPress={() => void sendPicture().catch(toast.showError)}
      >
        <Icon name="add-photo-alternate" size={32} color="accent" />
      </Cell>
      {ownStickers.map(({ id, url }, place) => (
        <Cell
          key={id}
          label={t('cards.sticker.own', { number: place + 1 })}
          onPress={() => onSend({ card, attachment_id: id })}
        >
          <View className="h-full w-full overflow-hidden rounded-xl">
            <RemoteImage url={url} fit="contain" />
          </View>
        </Cell>
      ))}
      {Object.keys(DRAWINGS).map(emoji => (
        <Cell
          key={emoji}
          label={t('cards.sticker.name', { emoji })}
          onPress={() => onSend({ card: { ...card, emoji } })}
        >
          <Drawing emoji={emoji} />
        </Cell>
      ))}
    </ScrollView>
  );
}

interface CellProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function Cell({ label, onPress, children }: CellProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="aspect-square w-1/5 items-center justify-center p-1.5"
    >
      {children}
    </Touchable>
  );
}
