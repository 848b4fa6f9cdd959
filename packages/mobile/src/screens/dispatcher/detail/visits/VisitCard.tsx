// One driver's attempt at a task, with its own figures and proof.
import {
  closingVisit,
  describeFailReason,
  hasProof,
  listOutcomeFacts,
  signatureAmong,
  t,
  type TaskDetail,
  type Visit,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import OutcomeFacts from '../../../../components/door/OutcomeFacts';
import DriverMark from '../../../../components/tasks/DriverMark';
import {
  AppText,
  Badge,
  Card,
  ListRow,
  SplitLine,
  StateBadge,
} from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { space } from '../../../../theme/tokens';
import PhotoGrid from './PhotoGrid';
import ProofDownloadRow from './ProofDownloadRow';
import PunctualityBadge from './PunctualityBadge';
import SignatureBlock from './SignatureBlock';
import { describeFigures, describeTimes, listRemarks } from './visitWords';

interface VisitCardProps {
  task: TaskDetail;
  visit: Visit;
}

export default function VisitCard({ task, visit }: VisitCardProps) {
  const { timezone, distanceUnit, currency } = useOrganisation();
  const driver = useAppSelector(selectMembersById)[visit.driverId ?? ''];
  const { driverName, signerName, failReason } = visit;
  const proofs = task.proofs.filter(({ id }) => visit.proofIds.includes(id));
  const photos = proofs.filter(({ kind }) => kind === 'photo');
  const remarks = listRemarks(visit, task, timezone).join('\n');
  // The figures of a task's only visit already head the screen.
  const figures =
    task.visits.length > 1 && describeFigures(visit, distanceUnit);
  const facts = listOutcomeFacts(visit.outcome, currency);
  const hasBody = [
    facts.length,
    figures,
    failReason,
    remarks,
    signerName,
    photos.length,
  ].some(Boolean);

  return (
    <Card
      rows
      role="group"
      aria-label={
        driverName
          ? t('Visit by {driver}', { driver: driverName })
          : t('Entry by the office')
      }
    >
      <ListRow
        leading={<DriverMark driver={driver ?? null} />}
        title={driverName ?? t('No driver')}
        detail={describeTimes(visit, timezone)}
        aside={
          visit.mistakeReason ? (
            <Badge label={t('Mistake')} />
          ) : (
            <StateBadge state={visit.state} />
          )
        }
      />
      {hasBody && (
        <View style={styles.body}>
          {!!figures && (
            <SplitLine style={styles.figures}>
              <AppText variant="label" tabular>
                {figures}
              </AppText>
              <PunctualityBadge visit={visit} />
            </SplitLine>
          )}
          {!!failReason && (
            <AppText selectable>
              {t('“{text}”', { text: describeFailReason(failReason) })}
            </AppText>
          )}
          {!!remarks && (
            <AppText variant="detail" tone="neutral" selectable>
              {remarks}
            </AppText>
          )}
          <OutcomeFacts facts={facts} />
          {!!signerName && (
            <SignatureBlock
              signerName={signerName}
              image={signatureAmong(proofs)}
            />
          )}
          <PhotoGrid photos={photos} />
        </View>
      )}
      {hasProof(visit) && visit !== closingVisit(task.visits) && (
        <ProofDownloadRow
          taskId={task.id}
          visit={visit}
          title={t('Download this visit’s proof')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.l, gap: space.m },
  figures: { rowGap: space.s },
});
