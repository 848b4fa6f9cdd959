// One screen's drag: what is held, what lies under the pointer, and where the ghost is.
import { Animated, type LayoutRectangle, type View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createWatched } from '../../helpers/watched';
import {
  contains,
  edgeSpeed,
  measure,
  offsetFrom,
  type Spot,
} from './geometry';

export interface DropZone<Item, Target> {
  /** `spot` is from the zone's corner, before scrolling; `grip` is where the item was taken hold of. */
  targetAt: (spot: Spot, item: Item, grip: Spot) => Target | null;
  scrollBy?: (step: Spot) => void;
  /** How near its edge the pointer must be to scroll it, if not the usual. */
  edge?: number;
}

type PlacedZone<Item, Target> = DropZone<Item, Target> & { view: View };

interface DragState<Item, Target> {
  item: Item | null;
  target: Target | null;
  /** The item whose ghost is on its way home. */
  returning: Item | null;
}

/** A drop that resolves to false was refused, and springs back. */
export type DropHandler<Item, Target> = (
  item: Item,
  target: Target
) => Promise<boolean>;

const AT_REST = { item: null, target: null, returning: null };
const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };
/** A stalled frame must not throw the list a long way. */
const LONGEST_FRAME_MS = 50;

export class DragController<Item, Target> {
  readonly state = createWatched<DragState<Item, Target>>(AT_REST);
  /** The pointer, from the surface's corner. */
  readonly ghost = new Animated.ValueXY();

  private readonly zones = new Map<unknown, PlacedZone<Item, Target>>();
  private readonly boxes = new WeakMap<View, LayoutRectangle>();
  private readonly onDrop: DropHandler<Item, Target>;
  private readonly onInterrupt: (item: Item) => void;
  private surface: View | null = null;
  private home: Spot = NOWHERE;
  private pointer: Spot = NOWHERE;
  private grip: Spot = NOWHERE;
  private frame = 0;
  private pressed = false;

  constructor(
    onDrop: DropHandler<Item, Target>,
    onInterrupt: (item: Item) => void
  ) {
    this.onDrop = onDrop;
    this.onInterrupt = onInterrupt;
  }

  /** A browser ends a mouse drag with a click on what was dragged, which must not count as a press. */
  get swallowsPress() {
    return this.pressed;
  }

  /** How far the pointer is from where the drag began. */
  get travelled() {
    const { x, y } = offsetFrom(this.home, this.pointer);
    return Math.hypot(x, y);
  }

  readonly setSurface = (view: View | null) => {
    this.surface = view;
  };

  /** The zone added last lies on top. */
  setZone(key: unknown, zone: PlacedZone<Item, Target> | null) {
    if (zone) this.zones.set(key, zone);
    else this.zones.delete(key);
  }

  readonly measureAll = () => {
    if (!this.surface) return;
    const views = [...this.zones.values()].map(zone => zone.view);
    for (const view of [this.surface, ...views]) {
      void measure(view).then(box => this.boxes.set(view, box));
    }
  };

  pickUp(item: Item, home: Spot, grip: Spot) {
    this.ghost.stopAnimation();
    this.pressed = true;
    this.home = home;
    this.grip = grip;
    this.moveTo(home);
    this.state.set({ ...AT_REST, item });
    this.measureAll();
    this.follow(Date.now());
  }

  moveTo(pointer: Spot) {
    this.pointer = pointer;
  }

  /** Without a pointer, the gesture was interrupted. */
  release(pointer: Spot | null) {
    setTimeout(() => (this.pressed = false));
    const { item } = this.state.get();
    if (!item) return;
    if (pointer) this.moveTo(pointer);
    else this.onInterrupt(item);
    const target = pointer && this.aim(item);
    if (!target) return this.cancel();
    cancelAnimationFrame(this.frame);
    this.state.set(AT_REST);
    void this.onDrop(item, target).then(accepted => {
      if (!accepted && !this.state.get().item) this.springBack(item);
    });
  }

  cancel() {
    cancelAnimationFrame(this.frame);
    const { item } = this.state.get();
    if (item) this.springBack(item);
  }

  private springBack(returning: Item) {
    this.state.set({ ...AT_REST, returning });
    Animated.spring(this.ghost, {
      toValue: offsetFrom(this.boxOf(this.surface), this.home),
      speed: 20,
      overshootClamping: true,
      useNativeDriver: false,
    }).start(({ finished }) => finished && this.state.set(AT_REST));
  }

  private boxOf(view: View | null) {
    return (view && this.boxes.get(view)) ?? NOWHERE;
  }

  private zoneUnderPointer() {
    return [...this.zones.values()]
      .map(zone => {
        const box = this.boxOf(zone.view);
        return { zone, box, spot: offsetFrom(box, this.pointer) };
      })
      .reverse()
      .find(({ box }) => contains(box, this.pointer));
  }

  private aim(item: Item) {
    const under = this.zoneUnderPointer();
    return under?.zone.targetAt(under.spot, item, this.grip) ?? null;
  }

  private scrollAtEdge(elapsedMs: number) {
    const under = this.zoneUnderPointer();
    if (!under) return;
    const x =
      edgeSpeed(under.spot.x, under.box.width, under.zone.edge) * elapsedMs;
    const y =
      edgeSpeed(under.spot.y, under.box.height, under.zone.edge) * elapsedMs;
    if (x || y) under.zone.scrollBy?.({ x, y });
  }

  /** Runs every frame, since a list can scroll or change under a pointer that rests. */
  private follow(lastMs: number) {
    const state = this.state.get();
    if (!state.item) return;
    const nowMs = Date.now();
    this.ghost.setValue(offsetFrom(this.boxOf(this.surface), this.pointer));
    this.scrollAtEdge(Math.min(nowMs - lastMs, LONGEST_FRAME_MS));
    const target = this.aim(state.item);
    if (!shallowEqual(target, state.target))
      this.state.set({ ...state, target });
    this.frame = requestAnimationFrame(() => this.follow(nowMs));
  }
}
