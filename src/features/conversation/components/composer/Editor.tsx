import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryLine } from '@features/messages';
import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';

import { useConversationControls, type Editing } from '../../hooks/conversation/useConversation';
import { ComposerBar } from './ComposerBar';
import { TargetBar } from './TargetBar';

export function Editor({ chatId, editing }: { chatId: string; editing: Editing }): ReactNode {
  const { t } = useTranslation();
  const { edit, setUnsavedId } = useConversationControls();
  const [text, setText] = useState(editing.body);
  const hasChanges = text !== editing.body;

  useDiscardGuard(hasChanges);
  useEffect(() => {
    if (!hasChanges) return;

    setUnsavedId(editing.id);
    return () => setUnsavedId(null);
  }, [hasChanges, editing.id, setUnsavedId]);

  function save(body: string): void {
    if (body !== editing.body) editing.save(body);
    edit(null);
  }

  return (
    <>
      <TargetBar mode="edit" onCancel={() => edit(null)}>
        <View className="px-2">
          <SummaryLine text={editing.body} />
        </View>
      </TargetBar>
      <ComposerBar
        autoFocus
        chatId={chatId}
        label={t('conversation.editing')}
        value={text}
        onChangeText={setText}
        button={{ icon: 'check', label: t('messages.save') }}
        onSubmit={save}
      />
    </>
  );
}
