// A chart stays readable for any range, on a phone and on a desk.
import { addDays } from '@vanward/shared';
import { expect, test } from 'vitest';
import { chartShape } from '../chartShape';

test.each([1, 2, 7, 14, 15, 31, 70, 71, 366])(
  '%i days get a bar each and date labels that keep apart',
  length => {
    const days = Array.from({ length }, (_, index) => ({
      date: addDays('2028-01-02', index),
      value: index + 1,
      text: '',
    }));
    for (const width of [200, 1200]) {
      const { bars, labels, levels } = chartShape(days, width, 140);
      expect(bars.match(/M/g)).toHaveLength(length);
      expect(levels.at(-1)!.value).toBeGreaterThanOrEqual(length);
      expect(labels.length).toBeGreaterThan(0);
      expect(
        labels
          .slice(1)
          .filter((label, index) => label.x - labels[index]!.x < 47)
      ).toEqual([]);
    }
  }
);
