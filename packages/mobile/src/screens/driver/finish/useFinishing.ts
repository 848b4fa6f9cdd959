// Where the completion sheet has got to, what still holds it up, and its next move.
import { useNavigation } from '@react-navigation/native';
import {
  checklistOf,
  MIN_REASON_LENGTH,
  unmetRequirements,
  type Task,
} from '@vanward/shared';
import { useState } from 'react';
import { amountOf, answerOf, reportOf } from '../../../helpers/outcomeDraft';
import { errorMessage } from '../../../helpers/words/errorMessage';
import { useOrganisation } from '../../../hooks/useMembership';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { ownPhotoIds, selectPictures } from '../../../store/door/doorSelectors';
import { completeStop } from '../../../store/door/finishStop';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { confirmLabel, stagesOf, type Stage } from './stages';
import { useDraft } from './useDraft';

export function useFinishing(task: Task, inFull: boolean) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<DriverNavigation>();
  const form = useDraft(task);
  const { draft } = form;
  // Like the task, the firm's checklist stays as it was when the sheet opened.
  const [{ currency, checklists }] = useState(useOrganisation());
  const [stages] = useState(() => stagesOf(task, checklists, draft, inFull));
  const [stage, showStage] = useState(stages[0] ?? 'items');
  const [confirmed, setConfirmed] = useState<Stage[]>([]);
  const [tried, setTried] = useState<Stage | null>(null);
  const [saving, setSaving] = useState<{ busy?: boolean; failure?: string }>(
    {}
  );

  const checklist = checklistOf(task, checklists);
  const photoIds = ownPhotoIds(useAppSelector(selectPictures), task.id);
  const report = { ...reportOf(task, draft, currency), photoIds };
  const unmet = unmetRequirements(task, checklist, report);

  function isBlocked(which: Stage) {
    if (which === 'payment')
      return Number.isNaN(amountOf(task, draft, currency));
    const answers = checklist?.questions.flatMap(
      ({ id }) => draft.answers[id] ?? []
    );
    if (which === 'checklist' && answers?.map(answerOf).some(Number.isNaN))
      return true;
    const kind = unmet.find(other => other === which);
    return (
      !!kind && (draft.skipped[kind] ?? '').trim().length < MIN_REASON_LENGTH
    );
  }
  const next = stages.find(
    other => other !== stage && (!confirmed.includes(other) || isBlocked(other))
  );

  function advance() {
    if (isBlocked(stage)) return setTried(stage);
    setConfirmed([...confirmed, stage]);
    if (next) return showStage(next);
    if (task.signatureRequired)
      return navigation.navigate('Signature', { taskId: task.id });
    setSaving({ busy: true });
    dispatch(completeStop(task)).catch((error: unknown) =>
      setSaving({ failure: errorMessage(error) })
    );
  }

  const mayScan = !task.scanRequired && task.items.some(item => item.barcode);
  return {
    ...saving,
    form,
    report,
    checklist,
    /** With any that the driver may use, and is not led through. */
    tabs: mayScan ? ['scan' as const, ...stages] : stages,
    stage,
    showStage,
    /** This stage's requirement, while it is not met. */
    unmet: unmet.find(kind => kind === stage),
    /** The driver tried to go on from this stage, and it still holds them up. */
    refused: tried === stage && isBlocked(stage),
    label: confirmLabel(stage, { task, report, currency, isLast: !next }),
    advance,
  };
}

export type Finishing = ReturnType<typeof useFinishing>;
