export const RADIUS = {chip: 8, card: 12, panel: 16, sheet: 20, pill: 999};

export const SIZE = {
  gutter: 20,
  cardPadding: 16,
  /** The vertical gap between cards. */
  cardGap: 12,
  /** The vertical gap between form fields. */
  fieldGap: 18,
  control: 52,
  touchTarget: 44,
  iconCircle: 40,
  addButton: 56,
};

/** Below this window width, dense rows use smaller text or stack. */
export const NARROW_WIDTH = 360;
