// Holds the toasts and the question that are showing.
import { useMemo, useState, type ReactNode } from 'react';
import {
  OverlayActionsContext,
  OverlayStateContext,
  type OverlayState,
  type Question,
  type Toast,
} from './overlayContext';
import OverlayOutlet from './OverlayOutlet';

interface OverlayProviderProps {
  children: ReactNode;
}

const MAX_TOASTS = 3;

// Two Undo buttons at once would leave doubt about which undoes what.
const replaces = (next: Toast, shown: Toast) =>
  next.message === shown.message ||
  (!!next.action && next.action.label === shown.action?.label);

export default function OverlayProvider({ children }: OverlayProviderProps) {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [question, setQuestion] = useState<OverlayState['question']>(null);
  const [outlets, setOutlets] = useState<string[]>([]);

  const actions = useMemo(
    () => ({
      toast: (next: Toast) =>
        setToasts(all =>
          [...all.filter(shown => !replaces(next, shown)), next].slice(
            -MAX_TOASTS
          )
        ),
      dismissToast: (toast: Toast) =>
        setToasts(all => all.filter(shown => shown !== toast)),
      confirm: (asked: Question) =>
        new Promise<boolean>(resolve => {
          const onAnswer = (confirmed: boolean) => {
            setQuestion(null);
            resolve(confirmed);
          };
          setQuestion({ ...asked, onAnswer });
        }),
      claimOutlet: (id: string) => {
        setOutlets(all => [...all, id]);
        return () => setOutlets(all => all.filter(other => other !== id));
      },
    }),
    []
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ toasts, question, outlets }}>
        {children}
        <OverlayOutlet />
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
