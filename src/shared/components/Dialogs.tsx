import { createContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useProvided } from '../hooks/useProvided';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Menu {
  title: string;
  /** Choices that are not rows, such as emoji. They sit above the rows. */
  Header?: (props: { close: Close }) => ReactNode;
  actions: MenuAction[];
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  onConfirm: () => void;
}

interface Dialogs {
  showMenu(menu: Menu): void;
  /** Asks before something destructive. */
  confirm(confirmation: Confirmation): void;
  /** Closes whichever is open, unanswered. */
  dismiss(): void;
}

type Close = (then?: () => void) => void;

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useProvided(DialogsContext);
}

/** One sheet for menus and questions. A choice runs once it has gone, so it may open another. */
export function DialogsProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<Menu | Confirmation | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const choice = useRef<() => void>(undefined);

  const [dialogs] = useState((): Dialogs => {
    function open(next: Menu | Confirmation): void {
      Keyboard.dismiss();
      choice.current = undefined;
      setDialog(next);
      setIsOpen(true);
    }
    return { showMenu: open, confirm: open, dismiss: () => setIsOpen(false) };
  });

  const close: Close = then => {
    // The sheet slides away under the thumb, so a double tap's second half lands on another row.
    if (!isOpen) return;

    choice.current = then;
    setIsOpen(false);
  };

  function finish(): void {
    setIsOpen(false);
    choice.current?.();
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog && (
        <Sheet isOpen={isOpen} title={dialog.title} onClose={() => close()} onHidden={finish}>
          {'actions' in dialog ? (
            <>
              {dialog.Header && <dialog.Header close={close} />}
              <MenuRows {...dialog} close={close} />
            </>
          ) : (
            <Question {...dialog} close={close} />
          )}
        </Sheet>
      )}
    </DialogsContext>
  );
}

function MenuRows({ actions, close }: Menu & { close: Close }): ReactNode {
  return actions.map(({ label, icon, isDestructive, onPress }, place) => (
    <ListRow
      key={place}
      title={label}
      titleLines={2}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<Icon name={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      onPress={() => close(onPress)}
    />
  ));
}

function Question({
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
  close,
}: Confirmation & { close: Close }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-3 px-4">
      <Text color="secondary" className="pb-2">
        {message}
      </Text>
      <Button
        variant={variant}
        size="large"
        label={confirmLabel}
        onPress={() => close(onConfirm)}
      />
      <Button variant="secondary" size="large" label={t('common.cancel')} onPress={() => close()} />
    </View>
  );
}
