import { useTranslation } from 'react-i18next';

import { useChatState } from '@features/messages';
import { ChaiGlass } from '@shared/components/ChaiGlass';
import { useAppNavigation } from '@shared/navigation/routes';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

export function useStartGroupRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasGroup = useChatState(({ chats }) =>
    Object.values(chats).some(chat => chat.kind === 'group'),
  );
  if (hasGroup) return null;

  const open = (): void => navigation.navigate('NewGroup');

  return {
    id: 'startGroup',
    leading: <ChaiGlass size={40} />,
    title: t('groups.firstStep.title'),
    subtitle: t('groups.firstStep.hint'),
    onPress: open,
    button: <TodayButton label={t('groups.firstStep.start')} onPress={open} />,
  };
}
