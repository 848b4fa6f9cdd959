// The area within which things are dragged, with the ghost above everything in it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DragGhost, { type DragGhostProps } from './DragGhost';

interface DragSurfaceProps<Item, Target> extends DragGhostProps<Item, Target> {
  children: ReactNode;
}

export default function DragSurface<Item, Target>({
  children,
  ...ghost
}: DragSurfaceProps<Item, Target>) {
  const { setSurface, measureAll } = ghost.drag;
  return (
    <View
      ref={setSurface}
      collapsable={false}
      onLayout={measureAll}
      style={styles.surface}
    >
      {children}
      <DragGhost {...ghost} />
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
