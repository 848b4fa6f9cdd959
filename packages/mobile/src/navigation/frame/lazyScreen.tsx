// A screen whose code loads when it is first opened. React's `lazy` would keep its spinner up for at least 300 ms.
import { useEffect, useState, type ComponentType } from 'react';
import { LoadingState } from '../../components/ui';

type Outcome<Props> = { Screen: ComponentType<Props> } | { failure: unknown };

export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>
) {
  let loading: Promise<Outcome<Props>> | undefined;
  let known: Outcome<Props> | undefined;
  const loadOnce = () =>
    (loading ??= load().then(
      ({ default: Screen }) => (known = { Screen }),
      (failure: unknown) => (known = { failure })
    ));

  return function LazyScreen(props: Props) {
    // Not in an effect, so that the code travels while the frame is drawn.
    const [arrival] = useState(loadOnce);
    const [outcome, setOutcome] = useState(known);
    useEffect(() => {
      if (!outcome) void arrival.then(setOutcome);
    }, [arrival, outcome]);
    if (!outcome) return <LoadingState />;
    if ('failure' in outcome) throw outcome.failure;
    return <outcome.Screen {...props} />;
  };
}
