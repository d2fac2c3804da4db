import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  type ReactNode,
} from 'react';
import { announceMessage } from '../../hooks/useAnnouncement';

const TOAST_TIMEOUT_MS = 3000;
const ACTION_TOAST_TIMEOUT_MS = 7000;

export interface Toast {
  id: number;
  message: string;
  kind: 'notice' | 'error' | 'undoNotice';
  actions: readonly { label: string; onPress: () => void }[];
}

interface ToastState {
  toast: Toast | null;
  onDismiss: () => void;
}

const ToastContext = createContext<ToastState | null>(null);

export function ToastProvider({
  toast,
  onDismiss,
  children,
}: ToastState & { children: ReactNode }) {
  const handleTimeout = useEffectEvent(onDismiss);
  const toastId = toast?.id;
  const message = toast?.message;
  const timeoutMs = toast?.actions.length
    ? ACTION_TOAST_TIMEOUT_MS
    : TOAST_TIMEOUT_MS;

  useEffect(() => {
    if (message === undefined) return;
    announceMessage(message);
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [toastId, message, timeoutMs]);

  const toastState = useMemo(() => ({ toast, onDismiss }), [toast, onDismiss]);
  return <ToastContext value={toastState}>{children}</ToastContext>;
}

export function useToastState(): ToastState | null {
  return use(ToastContext);
}

export function useActiveToast(): Toast | null {
  return useToastState()?.toast ?? null;
}
