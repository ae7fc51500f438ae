import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AudiencePicker, DraftFrame, useDraft } from '@features/posts';
import { FormField } from '@shared/components/FormField';

import { DraftPhotos } from '../components/DraftPhotos';

export function NewMomentScreen(): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft('moment');

  return (
    <DraftFrame draft={draft}>
      <AudiencePicker audience={draft.audience} onChange={draft.setAudience} />
      <FormField
        control={draft.control}
        name="text"
        label={t('moments.prompt')}
        placeholder={t('moments.prompt')}
        hidesLabel
        multiline
        readOnly={draft.isPosting}
        textAlignVertical="top"
        className="min-h-32"
      />
      <DraftPhotos draft={draft} />
    </DraftFrame>
  );
}
