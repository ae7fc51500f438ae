import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Player } from '@features/media';
import { Button } from '@shared/components/Button';
import { FormField } from '@shared/components/FormField';
import { Note } from '@shared/components/Note';
import type { ScreenProps } from '@shared/navigation/routes';

import { DraftFrame } from '../components/DraftFrame';
import { useChooseFiles } from '../hooks/useChooseFiles';
import { useDraft } from '../hooks/useDraft';

/** The composer for a clip: one video, and a caption. */
export function CaptionScreen({ route: { params } }: ScreenProps<'Caption'>): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft('clip', [params.file]);
  const choose = useChooseFiles('clip', draft.setFiles);
  const [file = params.file] = draft.files;

  return (
    <DraftFrame draft={draft}>
      <View className="min-h-32 grow overflow-hidden rounded-card bg-surface">
        <Player
          loops
          source={{ uri: file.uri }}
          isPaused={draft.isPosting}
          style={StyleSheet.absoluteFill}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('posts.chooseAnother')}
          disabled={draft.isPosting}
          onPress={() => choose.ask()}
          className="m-3 self-end"
        />
      </View>
      <FormField
        control={draft.control}
        name="text"
        label={t('posts.caption')}
        placeholder={t('posts.caption')}
        hidesLabel
        readOnly={draft.isPosting}
      />
      <Note>{t('posts.clipAudience')}</Note>
    </DraftFrame>
  );
}
