import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProvided } from '../hooks/useProvided';
import { useErrorText } from '../i18n/useErrorText';
import { shadows } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_MS = 4000;
const HEADER_HEIGHT = 68;
const OFFLINE_STRIP_HEIGHT = 28;

type Notice = { text: string } | { error: unknown };

interface Toast {
  show: (text: string) => void;
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toast | null>(null);

export function useToast(): Toast {
  return useProvided(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [notice, setNotice] = useState<Notice | null>(null);
  const [toast] = useState<Toast>(() => ({
    show: text => setNotice({ text }),
    showError: error => setNotice({ error }),
  }));

  useEffect(() => {
    if (!notice) return;

    const timer = setTimeout(() => setNotice(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <ToastContext value={toast}>
      {children}
      {notice && <ToastPill notice={notice} />}
    </ToastContext>
  );
}

/** Sits where the keyboard cannot cover it: under the header, which the offline strip may lower. */
function ToastPill({ notice }: { notice: Notice }): ReactNode {
  const insets = useSafeAreaInsets();
  const errorText = useErrorText();
  const text = 'text' in notice ? notice.text : errorText(notice.error);

  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: insets.top + OFFLINE_STRIP_HEIGHT + HEADER_HEIGHT }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-3xl bg-highest px-4 py-3"
        style={shadows.floating}
      >
        {'error' in notice && <Icon name="error-outline" size={20} color="danger" />}
        <Text variant="label" className="shrink">
          {text}
        </Text>
      </View>
    </View>
  );
}
