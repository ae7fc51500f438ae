import { isCardKind, type Card } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useCardKinds } from '@shared/cards/cardKind';
import type { MenuAction } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';

import { useJumpOnReturn } from '../conversation/useJumpOnReturn';

/** Returns the function that lists the cards that can be made: from nothing, or from another card. */
export function useCardForms(conversationId: string): (source?: Card) => MenuAction[] {
  const { t } = useTranslation();
  const kinds = useCardKinds();
  const navigation = useAppNavigation();
  const jumpOnReturn = useJumpOnReturn();

  function actionsOf(kind: Card['kind'], source?: Card): MenuAction[] {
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
      .flatMap(kind => actionsOf(kind, source));
}
