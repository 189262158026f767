import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '@/ui/components/toast';

import { useRequiredContext } from './use-required-context';

const BRIEF_DURATION_MS = 3_000;
const EXTENDED_DURATION_MS = 7_000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new one replaces it. An open sheet covers it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.isError ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action && {
    label: toast.action.label,
    onPress: () => {
      setToast(null);
      toast.action?.onPress();
    },
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} action={action} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
