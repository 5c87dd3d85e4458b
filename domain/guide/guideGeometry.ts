interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

interface CardPlacement {
  x: number;
  y: number;
  side: 'above' | 'below';
  /** The centre of the arrow, measured from the card's left edge. */
  arrowX: number;
}

/** The distance between a target and its card, which holds the ring and the arrow. */
const CARD_GAP = 26;
/** Keeps the arrow clear of the card's rounded corners. */
const ARROW_INSET = 24;
const SCROLL_MARGIN = 24;
/** Absorbs the rounding of layout to device pixels. */
const PIXEL_TOLERANCE = 1;

const getBottom = ({y, height}: Rect) => y + height;

const clampValue = (value: number, min: number, max: number) => Math.max(min, Math.min(value, max));

export function expandRect(rect: Rect, paddingX: number, paddingY = paddingX): Rect {
  return {
    x: rect.x - paddingX,
    y: rect.y - paddingY,
    width: rect.width + 2 * paddingX,
    height: rect.height + 2 * paddingY,
  };
}

/** Returns how far down to scroll `viewport` to show all of `target`: 0 if it already does. */
export function getScrollDistance(target: Rect, viewport: Rect): number {
  const spaceAbove = target.y - viewport.y;
  const spaceBelow = getBottom(viewport) - getBottom(target);
  if (spaceAbove < -PIXEL_TOLERANCE) {
    return spaceAbove - SCROLL_MARGIN;
  }
  return spaceBelow < -PIXEL_TOLERANCE ? Math.min(SCROLL_MARGIN - spaceBelow, spaceAbove) : 0;
}

/** Places `card` inside `bounds`, on the side of `target` that has more space. */
export function placeCard(card: Size, target: Rect, bounds: Rect): CardPlacement {
  const side = getBottom(bounds) - getBottom(target) >= target.y - bounds.y ? 'below' : 'above';
  const y = side === 'below' ? getBottom(target) + CARD_GAP : target.y - CARD_GAP - card.height;
  const centerX = target.x + target.width / 2;
  const x = clampValue(centerX - card.width / 2, bounds.x, bounds.x + bounds.width - card.width);
  return {
    x,
    y: clampValue(y, bounds.y, getBottom(bounds) - card.height),
    side,
    arrowX: clampValue(centerX - x, ARROW_INSET, card.width - ARROW_INSET),
  };
}
