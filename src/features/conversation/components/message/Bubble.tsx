import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

const LONG_PRESS_MS = 350;

interface Props {
  isOwn: boolean;
  /** A caption then wraps at the picture's width. */
  holdsPicture: boolean;
  /** What sits above the words: the sender, a quote, a file. */
  children?: ReactNode;
  words: ReactNode;
  stamp: ReactNode;
  /** Hangs from the bubble's lower edge. */
  reactions?: ReactNode;
  onMenu?: () => void;
}

export function Bubble({
  isOwn,
  holdsPicture,
  children,
  words,
  stamp,
  reactions,
  onMenu,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className={clsx('px-4 py-[3px]', isOwn ? 'items-end' : 'items-start')}>
      {/* Not one element to screen readers, which must reach the quote and the file inside. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={onMenu}
        className={clsx(
          'rounded-bubble p-1',
          holdsPicture ? 'max-w-[248px]' : 'max-w-[85%]',
          isOwn ? 'rounded-br-tail bg-bubble' : 'rounded-bl-tail bg-raised',
        )}
      >
        {children}
        <View
          accessible
          accessibilityActions={
            onMenu && [{ name: 'activate', label: t('conversation.menuTitle') }]
          }
          onAccessibilityAction={onMenu}
          className="flex-row flex-wrap items-end gap-x-2 px-2 py-1"
        >
          {words}
          {stamp}
        </View>
      </Pressable>
      {reactions}
    </View>
  );
}
