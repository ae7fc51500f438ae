import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmojiButton } from '@shared/components/EmojiButton';
import { IconButton } from '@shared/components/IconButton';
import { Sheet } from '@shared/components/Sheet';
import { useAppNavigation } from '@shared/navigation/routes';

import type { CanvasEditor } from '../../hooks/useCanvasEditor';

const EMOJI = '😂 😍 🥳 😎 😭 😴 🤯 🙏 👀 💀 ❤️ 🔥 ✨ 🎉 💯 ☕ 🍕 🎂 🏏 🎧 📚 🛵 🌧️ 🪔'.split(' ');

interface Props {
  editor: CanvasEditor;
  /** The button that changes what lies behind the pieces. */
  children: ReactNode;
}

export function CanvasBar({ editor, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPicking, setIsPicking] = useState(false);

  function addEmoji(emoji: string): void {
    setIsPicking(false);
    editor.addEmoji(emoji);
  }

  return (
    <View pointerEvents="box-none" className="flex-row gap-2 px-4 pt-3">
      <IconButton
        icon="close"
        variant="tonal"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        className="mr-auto"
      />
      {children}
      <IconButton
        icon="emoji-emotions"
        variant="tonal"
        label={t('updates.editor.addEmoji')}
        disabled={editor.isFull}
        onPress={() => setIsPicking(true)}
      />
      <IconButton
        icon="text-fields"
        variant="tonal"
        label={t('updates.editor.addWords')}
        disabled={editor.isFull}
        onPress={editor.addWords}
      />

      <Sheet
        isOpen={isPicking}
        title={t('updates.editor.addEmoji')}
        onClose={() => setIsPicking(false)}
      >
        <View className="flex-row flex-wrap justify-center gap-3 px-4">
          {EMOJI.map(emoji => (
            <EmojiButton key={emoji} emoji={emoji} onPress={() => addEmoji(emoji)} />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
