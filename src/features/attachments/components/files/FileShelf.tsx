import type { Attachment, Shelf } from '@tapri/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharedFiles } from '@features/messages';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedListView } from '@shared/components/PagedListView';
import { useAppNavigation } from '@shared/navigation/routes';

import { MessageFile } from './MessageFile';
import { PictureTile } from './PictureTile';

const LOOKS = {
  pictures: { columns: 3, icon: 'image' },
  documents: { columns: 1, icon: 'description' },
} as const;

export function FileShelf({ chatId, shelf }: { chatId: string; shelf: Shelf }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useSharedFiles(chatId, shelf);
  const files = list.data?.flatMap(message => message.attachment ?? []) ?? [];

  function renderFile(file: Attachment, index: number): ReactElement {
    if (shelf === 'documents') return <MessageFile key={file.id} file={file} />;

    return (
      <PictureTile file={file} onPress={() => navigation.navigate('Viewer', { files, index })} />
    );
  }

  return (
    <PagedListView
      list={list}
      numColumns={LOOKS[shelf].columns}
      renderItem={({ item, index }) => item.attachment && renderFile(item.attachment, index)}
      empty={
        <EmptyState
          icon={LOOKS[shelf].icon}
          title={t(`messages.files.${shelf}.empty`)}
          hint={t('messages.files.hint')}
        />
      }
    />
  );
}
