// Every attempt at a task, earliest first.
import { t, type TaskDetail } from '@vanward/shared';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { Card } from '../../../../components/ui';
import PhotoGrid from './PhotoGrid';
import VisitCard from './VisitCard';
import { timeOfVisit } from './visitWords';

interface VisitsSectionProps {
  task: TaskDetail;
}

export default function VisitsSection({ task }: VisitsSectionProps) {
  const visits = [...task.visits].sort((a, b) =>
    timeOfVisit(a).localeCompare(timeOfVisit(b))
  );
  // A photo can arrive before any step of its driver's.
  const claimedIds = visits.flatMap(visit => visit.proofIds);
  const otherPhotos = task.proofs.filter(
    ({ id, kind }) => kind === 'photo' && !claimedIds.includes(id)
  );

  return (
    <>
      {visits.length > 0 && (
        <ScreenSection title={visits.length === 1 ? t('Visit') : t('Visits')}>
          {visits.map(visit => (
            <VisitCard key={visit.number} task={task} visit={visit} />
          ))}
        </ScreenSection>
      )}
      {otherPhotos.length > 0 && (
        <ScreenSection title={t('Photos')}>
          <Card>
            <PhotoGrid photos={otherPhotos} />
          </Card>
        </ScreenSection>
      )}
    </>
  );
}
