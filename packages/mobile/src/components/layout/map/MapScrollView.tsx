// A scroll view for a map layout, which moves the sheet before it scrolls.
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useWide } from '../../../hooks/useWide';

interface MapScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export default function MapScrollView(props: MapScrollViewProps) {
  // The sheet's version forwards its props and ref to a ScrollView.
  const Scroller = useWide()
    ? ScrollView
    : (BottomSheetScrollView as unknown as typeof ScrollView);
  return <Scroller keyboardShouldPersistTaps="handled" {...props} />;
}
