// What a driver's phone last said about itself.
import {
  formatCount,
  formatDateTime,
  NO_DATA,
  type Diagnostics,
  type TeamMember,
} from '@vanward/shared';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { AppText, Card, ListRow } from '../../../../components/ui';
import { formatAge } from '../../../../helpers/words/formatAge';
import { useOrganisation } from '../../../../hooks/useMembership';

interface PhoneSectionProps {
  driver: TeamMember;
  now: number;
}

const PERMISSION_WORDS: Record<Diagnostics['locationPermission'], string> = {
  granted: 'All the time',
  foreground_only: 'Only while on screen',
  denied: 'Not allowed',
  not_asked: 'Not asked yet',
};

export default function PhoneSection({
  driver: { diagnostics, lastFixAt },
  now,
}: PhoneSectionProps) {
  const { timezone } = useOrganisation();
  if (!diagnostics) {
    return (
      <ScreenSection title="Phone">
        <AppText tone="neutral">
          Nothing reported yet. The phone reports once the driver opens Vanward.
        </AppText>
      </ScreenSection>
    );
  }
  const {
    reportedAt,
    locationPermission,
    batteryLevel,
    unsentCount,
    device,
    appVersion,
    errors,
  } = diagnostics;
  return (
    <>
      <ScreenSection title="Phone" note={`${device} · Vanward ${appVersion}`}>
        <Card rows>
          <ListRow
            title="Last position"
            value={lastFixAt ? formatAge(lastFixAt, now) : NO_DATA}
          />
          <ListRow title="Last report" value={formatAge(reportedAt, now)} />
          <ListRow
            title="Location access"
            value={PERMISSION_WORDS[locationPermission]}
          />
          <ListRow
            title="Battery"
            value={
              batteryLevel === null
                ? NO_DATA
                : `${Math.round(batteryLevel * 100)}%`
            }
          />
          <ListRow
            title="Unsent work"
            value={unsentCount ? formatCount(unsentCount) : 'None'}
          />
        </Card>
      </ScreenSection>
      {errors.length > 0 && (
        <ScreenSection title="Recent app errors">
          <Card rows>
            {errors.map(({ at, message }, index) => (
              <ListRow
                key={index}
                title={message}
                detail={formatDateTime(at, timezone)}
              />
            ))}
          </Card>
        </ScreenSection>
      )}
    </>
  );
}
