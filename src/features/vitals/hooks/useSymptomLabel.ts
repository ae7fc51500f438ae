import { useTranslation } from 'react-i18next';

import { COMMON_SYMPTOMS } from '../store/symptoms';

/** Words a common symptom in the app's language, and leaves a typed one as it is. */
export function useSymptomLabel(): (symptom: string) => string {
  const { t } = useTranslation();

  return symptom => {
    const common = COMMON_SYMPTOMS.find(other => other === symptom);
    return common ? t(`vitals.symptoms.${common}`) : symptom;
  };
}
