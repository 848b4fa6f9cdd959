// A component whose code loads when it is first drawn. React's `lazy` would keep its placeholder up for at least 300 ms.
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

type Outcome<Props> = { Loaded: ComponentType<Props> } | { failure: unknown };

export type ComponentLoader<Props> = () => Promise<{
  default: ComponentType<Props>;
}>;

export function lazyComponent<Props extends object>(
  load: ComponentLoader<Props>,
  placeholder: ReactNode
) {
  let loading: Promise<Outcome<Props>> | undefined;
  let known: Outcome<Props> | undefined;
  const loadOnce = () =>
    (loading ??= load().then(
      ({ default: Loaded }) => (known = { Loaded }),
      (failure: unknown) => (known = { failure })
    ));

  return function Lazy(props: Props) {
    // Not in an effect, so that the code travels while the frame is drawn.
    const [arrival] = useState(loadOnce);
    const [outcome, setOutcome] = useState(known);
    useEffect(() => {
      if (!outcome) void arrival.then(setOutcome);
    }, [arrival, outcome]);
    if (!outcome) return placeholder;
    if ('failure' in outcome) throw outcome.failure;
    return <outcome.Loaded {...props} />;
  };
}
