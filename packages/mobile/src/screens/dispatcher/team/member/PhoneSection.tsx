// What a driver's phone last said about itself.
import {
  formatCount,
  formatDateTime,
  formatPercent,
  NO_DATA,
  t,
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

const permissionWords = (): Record<
  Diagnostics['locationPermission'],
  string
> => ({
  granted: t('All the time'),
  foreground_only: t('Only while on screen'),
  denied: t('Not allowed'),
  not_asked: t('Not asked yet'),
});

export default function PhoneSection({
  driver: { diagnostics, lastFixAt },
  now,
}: PhoneSectionProps) {
  const { timezone } = useOrganisation();
  if (!diagnostics) {
    return (
      <ScreenSection title={t('Phone', { context: 'device' })}>
        <AppText tone="neutral">
          {t(
            'Nothing reported yet. The phone reports once the driver opens Vanward.'
          )}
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
      <ScreenSection
        title={t('Phone', { context: 'device' })}
        note={`${device} · ${t('Vanward {version}', { version: appVersion })}`}
      >
        <Card rows>
          <ListRow
            title={t('Last position')}
            value={lastFixAt ? formatAge(lastFixAt, now) : NO_DATA}
          />
          <ListRow
            title={t('Last report')}
            value={formatAge(reportedAt, now)}
          />
          <ListRow
            title={t('Location access')}
            value={permissionWords()[locationPermission]}
          />
          <ListRow
            title={t('Battery')}
            value={
              batteryLevel === null ? NO_DATA : formatPercent(batteryLevel)
            }
          />
          <ListRow
            title={t('Unsent work')}
            value={
              unsentCount
                ? formatCount(unsentCount)
                : t('None', { context: 'unsent work' })
            }
          />
        </Card>
      </ScreenSection>
      {errors.length > 0 && (
        <ScreenSection title={t('Recent app errors')}>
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
