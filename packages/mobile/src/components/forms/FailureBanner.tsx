// Says why a form could not be saved, when no one field is at fault.
import { Banner } from '../ui';

interface FailureBannerProps {
  failure?: string;
}

export default function FailureBanner({ failure }: FailureBannerProps) {
  return failure ? <Banner tone="trouble" message={failure} /> : null;
}
