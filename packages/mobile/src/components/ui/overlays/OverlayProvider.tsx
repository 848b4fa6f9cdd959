// Holds the toasts and the question that are showing.
import {
  useCallback,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  OverlayActionsContext,
  OverlayStateContext,
  type OverlayState,
  type Question,
  type Toast,
} from '../../../context/overlayContext';
import OverlayOutlet from './OverlayOutlet';
import TapShield from './TapShield';

interface OverlayProviderProps {
  children: ReactNode;
}

const MAX_TOASTS = 3;

// A toast is never shown twice, and only the latest passing one has a button.
const replaces = (next: Toast, shown: Toast) =>
  next.message === shown.message ||
  (!!next.action && !!shown.action && !shown.lasting);

const claimIn =
  (setIds: Dispatch<SetStateAction<string[]>>) => (id: string) => {
    setIds(all => [...all, id]);
    return () => setIds(all => all.filter(other => other !== id));
  };

export default function OverlayProvider({ children }: OverlayProviderProps) {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [question, setQuestion] = useState<OverlayState['question']>(null);
  const [outlets, setOutlets] = useState<string[]>([]);
  const [toastSlots, setToastSlots] = useState<string[]>([]);
  const [shielded, setShielded] = useState(false);
  const lowerShield = useCallback(() => setShielded(false), []);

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
      clear() {
        setToasts([]);
        setQuestion(null);
      },
      shieldTaps: () => setShielded(true),
      claimOutlet: claimIn(setOutlets),
      claimToastSlot: claimIn(setToastSlots),
    }),
    []
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ toasts, question, outlets, toastSlots }}>
        {children}
        <OverlayOutlet />
        {shielded && <TapShield onDone={lowerShield} />}
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
