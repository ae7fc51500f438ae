import { SHELVES, type Shelf } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatScreenFrame } from '@features/messages';
import { ChipRow } from '@shared/components/Chip';
import { Header } from '@shared/components/Header';
import type { ScreenProps } from '@shared/navigation/routes';

import { FileShelf } from '../components/files/FileShelf';

export function SharedFilesScreen({ route }: ScreenProps<'SharedFiles'>): ReactNode {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<Shelf>('pictures');

  return (
    <ChatScreenFrame chatId={route.params.conversationId}>
      {chat => (
        <>
          <Header title={t('messages.files.title')} />
          <View className="px-4 pb-2">
            <ChipRow
              options={SHELVES}
              selected={shelf}
              labelOf={option => t(`messages.files.${option}.label`)}
              onSelect={setShelf}
            />
          </View>
          <View className="flex-1 px-3.5">
            <FileShelf key={shelf} chatId={chat.id} shelf={shelf} />
          </View>
        </>
      )}
    </ChatScreenFrame>
  );
}
