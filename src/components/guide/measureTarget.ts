import type {HostInstance, ScrollView} from 'react-native';
import {getScrollDistance, type Rect} from '../../../domain/guide/guideGeometry';
import type {MountedTarget} from '../../contexts/GuideContext';

type MeasurableView = Pick<HostInstance, 'measureInWindow'>;

/** React Native's TypeScript declarations omit this public method. */
type ScrollViewWithContent = ScrollView & {getInnerViewRef: () => HostInstance | null};

/** Resolves to null for a view that is not laid out. */
async function measureView(view: MeasurableView | null | undefined): Promise<Rect | null> {
  if (!view) {
    return null;
  }
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve(height > 0 ? {x, y, width, height} : null),
    ),
  );
}

/**
 * Returns the frame of `target` within `overlay`, or null while it is scrolled out of view.
 * Subtracting the overlay's origin cancels the window offset, which on Android depends on
 * edge-to-edge mode.
 */
export async function measureTarget(
  target: MountedTarget,
  overlay: MeasurableView | null,
): Promise<Rect | null> {
  const [rect, overlayRect, viewport] = await Promise.all([
    measureView(target.view.current),
    measureView(overlay),
    measureView(target.getScrollView()?.getNativeScrollRef()),
  ]);
  if (!rect || !overlayRect) {
    return null;
  }
  const isVisible = [overlayRect, viewport].every(
    bounds => !bounds || getScrollDistance(rect, bounds) === 0,
  );
  return isVisible ? {...rect, x: rect.x - overlayRect.x, y: rect.y - overlayRect.y} : null;
}

export async function scrollToTarget(target: MountedTarget, animated: boolean): Promise<void> {
  const scrollView = target.getScrollView() as ScrollViewWithContent | null;
  const [rect, viewport, content] = await Promise.all([
    measureView(target.view.current),
    measureView(scrollView?.getNativeScrollRef()),
    measureView(scrollView?.getInnerViewRef()),
  ]);
  if (!rect || !viewport || !content) {
    return;
  }
  const distance = getScrollDistance(rect, viewport);
  if (distance !== 0) {
    scrollView?.scrollTo({y: Math.max(0, viewport.y - content.y + distance), animated});
  }
}
