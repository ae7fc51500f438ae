import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsUncovered } from '../navigation/useIsUncovered';
import { IconButton } from './IconButton';
import { TapArea } from './TapArea';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet has gone. On iOS another sheet or a picker can open only then. */
  onHidden?: () => void;
  children: ReactNode;
}

export function Sheet({ isOpen, title, onClose, onHidden, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isVisible = useIsUncovered(isOpen);

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      customBackdrop={
        <TapArea aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
      }
      onBackButtonPress={onClose}
      // On iOS the sheet is still presented at `onModalHide`, and a picker opened then is lost.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      animationInTiming={200}
      animationOutTiming={150}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={{ margin: 0, marginTop: insets.top + 48, justifyContent: 'flex-end' }}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flexShrink: 1 }}>
        <View
          className="shrink rounded-t-3xl bg-surface"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center py-2 pl-4 pr-2">
            <Text role="heading" variant="title" numberOfLines={3} className="flex-1 py-2">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
