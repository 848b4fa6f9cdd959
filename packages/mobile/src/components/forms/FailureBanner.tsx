// Says why a form could not be saved, when no one field is at fault.
import { Banner } from '../ui';

interface FailureBannerProps {
  failure?: string;
  pinned?: boolean;
}

export default function FailureBanner({ failure, pinned }: FailureBannerProps) {
  return failure ? (
    <Banner pinned={pinned} tone="trouble" message={failure} />
  ) : null;
}
