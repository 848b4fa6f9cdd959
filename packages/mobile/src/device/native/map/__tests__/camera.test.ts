// The sketch map's arithmetic, anywhere on Earth.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clearArea, framing, toPixel, toPoint, zoomed } from '../camera';

const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });
const points = fc.array(fc.record({ lat: degrees(80), lng: degrees(179) }), {
  minLength: 1,
});
const area = clearArea({ width: 390, height: 800 }, { top: 60, bottom: 360 });
const check = predicate =>
  fc.assert(fc.property(points, predicate), { seed: 1 });

it('frames every stop clear of the bar and the sheet', () =>
  check(stops => {
    const pixels = stops.map(stop => toPixel(framing(stops, area), stop));
    expect(
      pixels.filter(({ x, y }) => x > 0 && x < 390 && y > 60 && y < 440)
    ).toEqual(pixels);
  }));

it('keeps the place under the fingers while zooming', () =>
  check(stops => {
    const camera = framing(stops, area);
    const fingers = toPixel(camera, stops[0]);
    const place = toPoint(zoomed(camera, 1.7, fingers), fingers);
    expect(place.lat).toBeCloseTo(stops[0].lat, 6);
    expect(place.lng).toBeCloseTo(stops[0].lng, 6);
  }));
