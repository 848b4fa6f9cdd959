// How any screen raises a toast or asks a question.
import { createContext, useContext, type ReactNode } from 'react';
import type { Tone } from '../theme/themes';
import type { UiAction } from '../components/ui/controls/choices';

export interface Toast {
  message: string;
  detail?: string;
  /** `success` by default. */
  tone?: Tone;
  action?: UiAction;
  /** Stays until it is dismissed. */
  lasting?: boolean;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Stands out below the message. */
  warning?: string | null;
  destructive?: boolean;
  /** Such as a list of what the answer affects. */
  details?: ReactNode;
  /** Another way to say yes. */
  alternative?: UiAction;
}

interface OverlayActions {
  toast: (toast: Toast) => void;
  dismissToast: (toast: Toast) => void;
  confirm: (question: Question) => Promise<boolean>;
  /** Takes down every toast, and leaves the question unanswered. */
  clear: () => void;
  /** Ignores taps for as long as a double tap takes. */
  shieldTaps: () => void;
  /** Makes an outlet the one that draws, until the returned function is called. */
  claimOutlet: (id: string) => () => void;
  /** The same for a screen's own place for toasts, which is used while no sheet is open. */
  claimToastSlot: (id: string) => () => void;
}

export interface OverlayState {
  toasts: Toast[];
  question: (Question & { onAnswer: (confirmed: boolean) => void }) | null;
  /** From the lowest layer to the topmost. */
  outlets: string[];
  toastSlots: string[];
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);
export const OverlayStateContext = createContext<OverlayState>({
  toasts: [],
  question: null,
  outlets: [],
  toastSlots: [],
});

export function useOverlayActions() {
  const actions = useContext(OverlayActionsContext);
  if (!actions) throw new Error('Overlays need an OverlayProvider above them.');
  return actions;
}

export const useToast = () => useOverlayActions().toast;
export const useConfirm = () => useOverlayActions().confirm;
