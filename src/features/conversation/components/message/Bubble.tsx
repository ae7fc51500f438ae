import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

const LONG_PRESS_MS = 350;

interface Props {
  isOwn: boolean;
  /** A caption then wraps at the picture's width. */
  holdsPicture: boolean;
  isBare?: boolean;
  /** Leaves room for an avatar, which only the last of a sender's run has. */
  isIndented?: boolean;
  avatar?: ReactNode;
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
  isBare,
  isIndented,
  avatar,
  children,
  words,
  stamp,
  reactions,
  onMenu,
}: Props): ReactNode {
  const { t } = useTranslation();
  const sideLook = isOwn ? 'rounded-br-tail bg-bubble' : 'rounded-bl-tail bg-raised';

  return (
    <View
      className={clsx(
        'py-[3px] pr-4',
        isIndented ? 'pl-12' : 'pl-4',
        isOwn ? 'items-end' : 'items-start',
      )}
    >
      {/* Not one element to screen readers, which must reach the quote and the file inside. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={onMenu}
        className={clsx(
          'rounded-bubble p-1',
          holdsPicture ? 'max-w-[248px]' : 'max-w-[85%]',
          isBare ? 'bg-transparent' : sideLook,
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
        {avatar && <View className="absolute -left-8 bottom-0">{avatar}</View>}
      </Pressable>
      {reactions}
    </View>
  );
}
