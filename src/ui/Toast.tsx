import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/i18n/errors';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { durations, shadows } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_TIMEOUT_MS = 2600;
const LONG_TIMEOUT_MS = 5000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastContent {
  message: string;
  icon: IconName;
  timeoutMs: number;
  action?: ToastAction;
}

interface Toaster {
  showSuccess: (message: string, action?: ToastAction) => void;
  /** Takes a failed request's error, or the Arabic message itself. */
  showError: (errorOrMessage: unknown) => void;
}

const ToastContext = createContext<Toaster | null>(null);

// At the top, a toast is never behind the keyboard and covers no action bar.
function Toast({ toast, onHide }: { toast: ToastContent; onHide: () => void }) {
  const top = useSafeAreaInsets().top + 8;
  const { message, icon, action } = toast;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4" style={{ top }}>
      <Animated.View entering={FadeInUp.duration(durations.medium)}>
        <View
          role="alert"
          style={shadows.floating}
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-lg bg-primary px-4"
        >
          <Icon name={icon} color="page" />
          <Text variant="detail" color="page" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              className="min-h-11 min-w-11 justify-center"
              onPress={() => {
                onHide();
                action.onPress();
              }}
            >
              <Text variant="label" color="page" align="end" className="underline">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess(message, action) {
        playSuccessHaptic();
        const timeoutMs = action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
        setToast({ message, icon: 'checkmark-circle', timeoutMs, action });
      },
      showError(errorOrMessage) {
        playErrorHaptic();
        const message =
          typeof errorOrMessage === 'string' ? errorOrMessage : getErrorMessage(errorOrMessage);
        setToast({ message, icon: 'alert-circle', timeoutMs: LONG_TIMEOUT_MS });
      },
    }),
    [],
  );

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && <Toast toast={toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('useToast requires a ToastProvider ancestor.');
  return toaster;
}
