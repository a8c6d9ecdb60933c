import fc from 'fast-check';

import { buildMonotonePath } from '../monotone-path';

function listControlPointYs(path: string): number[][] {
  const segments = path.split('C').slice(1);
  return segments.map((segment) => segment.split(' ').map((point) => Number(point.split(',')[1])));
}

it('returns an empty path for no points', () => {
  expect(buildMonotonePath([])).toBe('');
});

it('joins two points with a curve that is level at both ends', () => {
  const path = buildMonotonePath([
    { x: 0, y: 0 },
    { x: 30, y: 10 },
  ]);

  expect(path).toBe('M0.0,0.0C10.0,0.0 20.0,10.0 30.0,10.0');
});

// A Bézier curve lies within the bounds of its control points.
it('keeps each segment between the y values of its ends', () => {
  const step = fc.record({ gap: fc.integer({ min: 1, max: 90 }), y: fc.nat(110) });
  const property = fc.property(fc.array(step, { minLength: 2, maxLength: 30 }), (steps) => {
    let x = 0;
    const points = steps.map(({ gap, y }) => ({ x: (x += gap), y }));

    listControlPointYs(buildMonotonePath(points)).forEach((yValues, index) => {
      const endYs = [points[index].y, points[index + 1].y];
      expect(Math.min(...yValues)).toBeGreaterThanOrEqual(Math.min(...endYs));
      expect(Math.max(...yValues)).toBeLessThanOrEqual(Math.max(...endYs));
    });
  });

  fc.assert(property, { seed: 1 });
});
