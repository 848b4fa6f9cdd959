// A vector layer that follows a list, rebuilding only the items that changed.
import Feature from 'ol/Feature';
import type { Geometry } from 'ol/geom';
import type Layer from 'ol/layer/Layer';
import VectorImageLayer from 'ol/layer/VectorImage';
import VectorSource from 'ol/source/Vector';
import type { Style } from 'ol/style';

interface Painter<Item> {
  zIndex: number;
  isSame(before: Item, now: Item): boolean;
  geometryOf(item: Item): Geometry;
  styleOf(item: Item): Style[];
}

export class SyncedLayer<Item extends { id: string }> {
  private readonly source = new VectorSource();
  readonly layer: Layer;

  constructor(private readonly painter: Painter<Item>) {
    // Kept as a picture, or each tile that arrives would have every item drawn again.
    this.layer = new VectorImageLayer({
      source: this.source,
      zIndex: painter.zIndex,
      imageRatio: 1.25,
    });
  }

  show(items: readonly Item[]): void {
    const { source, painter } = this;
    const unpainted = new Map(items.map(item => [item.id, item]));
    const outdated = source.getFeatures().filter(feature => {
      const before = feature.get('item') as Item;
      const now = unpainted.get(before.id);
      return !(now && painter.isSame(before, now) && unpainted.delete(now.id));
    });
    source.removeFeatures(outdated);
    source.addFeatures(
      [...unpainted.values()].map(item => {
        const feature = new Feature({
          geometry: painter.geometryOf(item),
          item,
        });
        feature.setId(item.id);
        feature.setStyle(painter.styleOf(item));
        return feature;
      })
    );
  }
}
