import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocalPreview, Player } from '@features/media';
import { Button } from '@shared/components/Button';
import { FormField } from '@shared/components/FormField';
import type { ScreenProps } from '@shared/navigation/routes';

import { DraftFrame } from '../components/DraftFrame';
import { useChooseFiles } from '../hooks/useChooseFiles';
import { useDraft } from '../hooks/useDraft';

/** The composer for an Update or a clip: one photo or video, and a caption. */
export function CaptionScreen({ route: { params } }: ScreenProps<'Caption'>): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(params.kind, [params.file]);
  const choose = useChooseFiles(params.kind, draft.setFiles);
  const [file = params.file] = draft.files;

  return (
    <DraftFrame draft={draft}>
      <View className="min-h-32 grow overflow-hidden rounded-card bg-surface">
        {file.mime.startsWith('video/') ? (
          <Player
            loops
            source={{ uri: file.uri }}
            isPaused={draft.isPosting}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <LocalPreview file={file} fit="contain" />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t('posts.chooseAnother')}
          disabled={draft.isPosting}
          onPress={choose.ask}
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
    </DraftFrame>
  );
}
