// The fields of the stage that the completion sheet is at.
import {
  formatMoney,
  summariseItems,
  t,
  unansweredQuestions,
} from '@vanward/shared';
import ItemCounts from '../../../components/door/ItemCounts';
import PaymentFields from '../../../components/door/PaymentFields';
import TakenBackFields from '../../../components/door/TakenBackFields';
import { AppText, Banner, StatRow, StatTile } from '../../../components/ui';
import { isEqual } from '../../../helpers/differences';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectMissingAtDoor } from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import PhotoFields from '../task/PhotoFields';
import QuestionField from './QuestionField';
import ScanStage from './ScanStage';
import type { Finishing } from './useFinishing';

export default function StageContent({
  stage,
  form,
  report,
  checklist,
  unmet,
  refused,
}: Finishing) {
  const { currency } = useOrganisation();
  const { task } = form;
  const missing = useAppSelector(
    state => selectMissingAtDoor(state, task),
    isEqual
  );
  switch (stage) {
    case 'scan':
      return <ScanStage {...form} />;
    case 'items':
      return (
        <>
          {missing.length > 0 && (
            <Banner
              tone="progress"
              message={t('Not loaded: {items}', {
                items: summariseItems(missing),
              })}
            />
          )}
          <ItemCounts {...form} />
          <TakenBackFields {...form} />
        </>
      );
    case 'checklist': {
      const questions = checklist?.questions ?? [];
      const missed = refused
        ? unansweredQuestions(questions, report.answers)
        : [];
      return questions.map(question => (
        <QuestionField
          key={question.id}
          {...form}
          question={question}
          isMissed={missed.includes(question)}
        />
      ));
    }
    case 'photo':
      return unmet ? (
        <AppText variant="lead" centred>
          {t('This stop needs a photo.')}
        </AppText>
      ) : (
        <PhotoFields task={task} />
      );
    case 'payment':
      return (
        <>
          {!!task.amountDue && (
            <StatRow>
              <StatTile
                label={t('To collect')}
                value={formatMoney(task.amountDue, currency)}
              />
            </StatRow>
          )}
          <PaymentFields {...form} />
        </>
      );
  }
}
