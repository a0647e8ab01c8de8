import { createContext, useContext } from 'react';

import type { LabeledAction, NoticeTone } from '@/theme/noticeTones';

export interface ToastOptions {
  tone?: NoticeTone;
  action?: LabeledAction;
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Returns a stable function that shows a short message in this window, replacing the last one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast must be called below <ToastOutlet>');
  return showToast;
}
