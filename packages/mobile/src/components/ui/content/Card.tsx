// An outlined surface, padded or holding a list of rows.
import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import Divider from './Divider';

interface CardProps extends ViewProps {
  /** Drops the padding and parts the children with hairlines. */
  rows?: boolean;
}

export default function Card({ rows, style, children, ...rest }: CardProps) {
  const { colours } = useTheme();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        rows ? styles.rows : styles.padded,
        { backgroundColor: colours.card, borderColor: colours.divider },
        style,
      ]}
    >
      {rows
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card },
  padded: { padding: space.l, gap: space.m },
  rows: { overflow: 'hidden' },
});
