import { canvasSchema, wordsOnCanvas } from '@tapri/contract';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocalPreview, Player } from '@features/media';
import { AudiencePicker, fitOf, Overlay, useChooseFiles, usePublish } from '@features/posts';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { GradientFill } from '@shared/components/GradientFill';
import { IconButton } from '@shared/components/IconButton';
import { useToast } from '@shared/components/Toast';
import type { LocalFile } from '@shared/device/media';
import type { ScreenProps } from '@shared/navigation/routes';

import { CanvasBar } from '../components/canvas/CanvasBar';
import { MovablePiece } from '../components/canvas/MovablePiece';
import { PieceTools } from '../components/canvas/PieceTools';
import { Stage } from '../components/canvas/Stage';
import { useCanvasEditor, type CanvasEditor } from '../hooks/useCanvasEditor';

export function NewUpdateScreen({ route }: ScreenProps<'NewUpdate'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [file, setFile] = useState(route.params.file);
  const choose = useChooseFiles('update', ([chosen]) => setFile(chosen));
  const editor = useCanvasEditor(file !== undefined);
  const { backdrop, pieces, selected } = editor;
  const isStarted = file !== undefined || pieces.some(piece => piece.text.trim() !== '');
  const { audience, setAudience, isPosting, publish } = usePublish(isStarted);

  function post(): void {
    const canvas = canvasSchema.safeParse({ backdrop, pieces }).data;
    if (!canvas && pieces.length > 0) return toast.showError('invalid_characters');

    publish({ kind: 'update', canvas, text: canvas ? wordsOnCanvas(canvas) : '' }, compact([file]));
  }

  return (
    <View className="flex-1 bg-ground">
      {file ? <Stage>{() => <Picture file={file} />}</Stage> : <GradientFill gradient={backdrop} />}
      <MovablePieces editor={editor} />

      <Overlay>
        <CanvasBar editor={editor}>
          {file ? (
            <IconButton
              icon="photo-library"
              variant="tonal"
              label={t('posts.chooseAnother')}
              onPress={() => choose.ask()}
            />
          ) : (
            <IconButton
              icon="palette"
              variant="tonal"
              isRepeatable
              label={t('updates.editor.backdrop')}
              onPress={editor.changeBackdrop}
            />
          )}
        </CanvasBar>

        <View className="mt-auto">
          <Footer>
            {selected ? (
              <PieceTools
                key={selected.key}
                piece={selected}
                onChange={changes => editor.change(selected, changes)}
                onRemove={() => editor.remove(selected)}
                onDone={() => editor.select(null)}
              />
            ) : (
              <>
                <AudiencePicker audience={audience} onChange={setAudience} />
                <Button
                  size="large"
                  label={t('posts.post')}
                  disabled={!isStarted}
                  isBusy={isPosting}
                  onPress={post}
                />
              </>
            )}
          </Footer>
        </View>
      </Overlay>
    </View>
  );
}

function Picture({ file }: { file: LocalFile }): ReactNode {
  const fit = fitOf(file);
  if (!file.mime.startsWith('video/')) return <LocalPreview file={file} fit={fit} />;

  return (
    <Player
      loops
      source={{ uri: file.uri }}
      fit={fit}
      isPaused={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

function MovablePieces({ editor }: { editor: CanvasEditor }): ReactNode {
  return (
    <Stage>
      {stage =>
        editor.pieces.map(piece => (
          <MovablePiece
            key={piece.key}
            piece={piece}
            stage={stage}
            isSelected={piece === editor.selected}
            onSelect={() => editor.select(piece)}
            onMove={to => editor.change(piece, to)}
          />
        ))
      }
    </Stage>
  );
}
