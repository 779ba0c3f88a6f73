import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { usePlatform } from '../../platform';
import { Toast, type ToastOptions } from './Toast';

type ShowToast = (options: ToastOptions | null) => void;

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { haptics } = usePlatform();
  const [toast, setToast] = useState<ToastOptions | null>(null);

  const showToast = useCallback<ShowToast>(
    (options) => {
      if (options?.isError) haptics.trigger('error');
      setToast(options);
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns a function that shows a toast, replacing the current one. Null hides it. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast must be called below an OverlayProvider');
  return showToast;
}
