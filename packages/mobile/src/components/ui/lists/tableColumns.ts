// How a table's columns are described and sized.
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { space } from '../../../theme/tokens';

export interface ColumnHead {
  key: string;
  title: string;
  /** A fixed width, or else a share (`flex`, 1 by default) of what is left. */
  width?: number;
  flex?: number;
  /** Aligned to the right, with tabular figures. */
  numeric?: boolean;
  sortable?: boolean;
}

export interface TableColumn<Row> extends ColumnHead {
  render: (row: Row) => ReactNode;
}

export interface TableSort {
  key: string;
  direction: 'ascending' | 'descending';
}

export const cellStyle = ({
  width,
  flex = 1,
  numeric,
}: ColumnHead): ViewStyle => ({
  ...(width ? { width } : { flex }),
  justifyContent: 'center',
  alignItems: numeric ? 'flex-end' : 'stretch',
  paddingHorizontal: space.s,
});
