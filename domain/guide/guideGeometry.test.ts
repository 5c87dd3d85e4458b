import {getScrollDistance, placeCard, type Rect} from './guideGeometry';

const buildTarget = (fields: Partial<Rect>): Rect => ({
  x: 100,
  y: 100,
  width: 40,
  height: 40,
  ...fields,
});

describe('getScrollDistance', () => {
  const viewport = {x: 0, y: 100, width: 320, height: 400};

  test.each([
    ['is zero for a visible target', {y: 200}, 0],
    ['is zero for a target that overflows by a rounding error', {y: 460.4}, 0],
    ['scrolls up past a target above the viewport', {y: 50}, -74],
    ['scrolls down past a target that the bottom edge cuts', {y: 480}, 44],
    ['stops at the top of a target taller than the viewport', {y: 300, height: 500}, 200],
  ])('%s', (_title, fields, expected) => {
    expect(getScrollDistance(buildTarget(fields), viewport)).toBe(expected);
  });
});

describe('placeCard', () => {
  const card = {width: 288, height: 200};
  const bounds = {x: 16, y: 40, width: 358, height: 584};

  test('places the card below a target in the upper half', () => {
    expect(placeCard(card, buildTarget({y: 100}), bounds)).toMatchObject({side: 'below', y: 166});
  });

  test('places the card above a target in the lower half', () => {
    expect(placeCard(card, buildTarget({y: 500}), bounds)).toMatchObject({side: 'above', y: 274});
  });

  test('keeps the card within the bounds and its arrow on the target', () => {
    expect(placeCard(card, buildTarget({x: 320}), bounds)).toMatchObject({x: 86, arrowX: 254});
  });

  test('covers no 100-point target at any position on a 640-point screen', () => {
    const targets = Array.from({length: 517}, (_, index) =>
      buildTarget({y: 24 + index, height: 100}),
    );

    const coveredTargets = targets.filter(target => {
      const {y} = placeCard(card, target, bounds);
      return y < target.y + target.height && target.y < y + card.height;
    });

    expect(coveredTargets).toEqual([]);
  });
});
