import type { ReportTarget } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';

/** Makes the Report row for the menu of a post, comment, message, member or group. */
export function useReportAction(): (target: ReportTarget, authorId?: string) => MenuAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (target, authorId) => ({
    label: t('moderation.report'),
    icon: 'flag',
    onPress: () => navigation.navigate('Report', { target, authorId }),
  });
}
