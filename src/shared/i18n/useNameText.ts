import { DELETED_NAME } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

/** Leaves a member's name as it is, and translates the one that stands for a deleted account. */
export function useNameText(): (name: string) => string {
  const { t } = useTranslation();

  return name => (name === DELETED_NAME ? t('common.deletedUser') : name);
}
