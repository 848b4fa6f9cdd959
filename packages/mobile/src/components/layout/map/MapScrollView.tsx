// A scroll view for a map layout, which moves the sheet before it scrolls.
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { InSheet } from './sheetContext';

interface MapScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export default function MapScrollView(props: MapScrollViewProps) {
  // The sheet's version forwards its props and ref to a ScrollView.
  const Scroller = useContext(InSheet)
    ? (BottomSheetScrollView as unknown as typeof ScrollView)
    : ScrollView;
  return <Scroller keyboardShouldPersistTaps="handled" {...props} />;
}
