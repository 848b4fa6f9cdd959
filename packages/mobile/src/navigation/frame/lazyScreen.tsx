// A screen whose code loads when it is first opened.
import {
  lazyComponent,
  type ComponentLoader,
} from '../../components/layout/lazyComponent';
import { LoadingState } from '../../components/ui';

export const lazyScreen = <Props extends object>(
  load: ComponentLoader<Props>
) => lazyComponent(load, <LoadingState />);
