// A virtualised list for a map layout, which moves the sheet before it scrolls.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useContext, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { InSheet } from './sheetContext';

interface MapListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

export default function MapList<Item>(props: MapListProps<Item>) {
  // The sheet's version forwards its props and ref to a FlatList.
  const List = useContext(InSheet)
    ? (BottomSheetFlatList as unknown as typeof FlatList)
    : FlatList;
  return <List keyboardShouldPersistTaps="handled" {...props} />;
}
