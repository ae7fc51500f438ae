import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCardKinds, type TrayProps } from '@shared/cards/cardKind';
import { IconButton } from '@shared/components/IconButton';

interface Trays {
  buttons: ReactNode;
  openTray: ReactNode;
  close: () => void;
}

/** The trays that kinds of card put in the composer. One is open at a time, until it sends. */
export function useTrays(onSend: TrayProps['onSend']): Trays {
  const { t } = useTranslation();
  const trays = Object.values(useCardKinds()).flatMap(kind => kind.tray ?? []);
  const [open, setOpen] = useState<(typeof trays)[number]>();
  const close = (): void => setOpen(undefined);

  const send: TrayProps['onSend'] = (content, files) => {
    onSend(content, files);
    close();
  };

  const buttons = trays.map(tray => (
    <IconButton
      key={tray.icon}
      icon={tray === open ? 'close' : tray.icon}
      label={tray.label(t)}
      aria-expanded={tray === open}
      onPress={() => {
        Keyboard.dismiss();
        setOpen(tray === open ? undefined : tray);
      }}
    />
  ));

  return { buttons, openTray: open && <open.Tray onSend={send} />, close };
}
