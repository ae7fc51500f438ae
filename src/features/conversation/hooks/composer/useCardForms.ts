import { isCardKind, type Card } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { SEND } from '@features/messages';
import { useCardKinds } from '@shared/cards/cardKind';
import type { MenuAction } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { useJumpOnReturn } from '../conversation/useJumpOnReturn';

/** Returns the function that lists the cards that can be made: from nothing, or from another card. */
export function useCardForms(conversationId: string): (source?: Card) => MenuAction[] {
  const { t } = useTranslation();
  const { outbox, clock } = useSession();
  const kinds = useCardKinds();
  const navigation = useAppNavigation();
  const jumpOnReturn = useJumpOnReturn();

  function shortcutsOf(kind: Card['kind'], source?: Card): MenuAction[] {
    const { shortcut } = kinds[kind];
    if (!shortcut || source) return [];

    const onPress = (): string =>
      outbox.add(SEND, {
        chatId: conversationId,
        content: { card: shortcut.make(t, clock.now()) },
      });

    return [{ label: shortcut.label(t), icon: shortcut.icon, onPress }];
  }

  function formsOf(kind: Card['kind'], source?: Card): MenuAction[] {
    const { form } = kinds[kind];
    const label = source ? form?.labelOn?.(source, t) : form?.label(t);
    if (!form || !label) return [];

    function onPress(): void {
      navigation.navigate('NewCard', { kind, conversationId, source });
      jumpOnReturn();
    }

    return [{ label, icon: form.icon, onPress }];
  }

  return source =>
    Object.keys(kinds)
      .filter(isCardKind)
      .flatMap(kind => [...shortcutsOf(kind, source), ...formsOf(kind, source)]);
}
