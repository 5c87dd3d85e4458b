export interface Point {
  x: number;
  y: number;
}

export interface OrientedBox {
  center: Point;
  /** The extent along the direction of `angle`. */
  width: number;
  height: number;
  /** Radians, clockwise from the x axis. */
  angle: number;
}

/** Rotates `point` clockwise around the origin by `angle` radians. */
export function rotatePoint({x, y}: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Returns the corners clockwise, from the top left of the box's own orientation. */
export function getCorners(box: OrientedBox): [Point, Point, Point, Point] {
  function getCorner(signX: number, signY: number): Point {
    const offset = rotatePoint(
      {x: (signX * box.width) / 2, y: (signY * box.height) / 2},
      box.angle,
    );
    return {x: box.center.x + offset.x, y: box.center.y + offset.y};
  }
  return [getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1)];
}

/** Returns the median of `getValue`, weighted by box width, or 0 if `boxes` is empty. */
export function getWeightedMedian(
  boxes: readonly OrientedBox[],
  getValue: (box: OrientedBox) => number,
): number {
  let remainingWidth = boxes.reduce((sum, box) => sum + box.width, 0) / 2;
  for (const box of boxes.toSorted((left, right) => getValue(left) - getValue(right))) {
    remainingWidth -= box.width;
    if (remainingWidth <= 0) {
      return getValue(box);
    }
  }
  return 0;
}

/** Returns the signed difference between two undirected axes, from -π/2 to π/2. */
export function getAxisDifference(angle: number, referenceAngle: number): number {
  const difference = angle - referenceAngle;
  return difference - Math.PI * Math.round(difference / Math.PI);
}

/** The angle of a box that holds only a few characters is unreliable. */
export function isElongated(box: OrientedBox): boolean {
  return box.width >= 3 * box.height;
}

/** Returns the axis along which most text runs. The reading direction may be its opposite. */
export function getDominantAxis(boxes: readonly OrientedBox[]): number {
  // Doubling maps opposite directions to the same vector, so that they add up.
  const sumX = boxes.reduce((sum, box) => sum + box.width * Math.cos(2 * box.angle), 0);
  const sumY = boxes.reduce((sum, box) => sum + box.width * Math.sin(2 * box.angle), 0);
  const meanAngle = Math.atan2(sumY, sumX) / 2;
  return meanAngle + getWeightedMedian(boxes, box => getAxisDifference(box.angle, meanAngle));
}
