import { distanceBetween, type Point } from '@/model/geometry';

import type { Stroke, TouchListener } from './touchTracker';
import { carried, fitScale, type Stage, toPage, type Viewport } from './viewport';

export interface PageTouch {
  /** In page points. It may lie off the page. */
  point: Point;
  isFinger: boolean;
  /** Screen points to a page point. */
  scale: number;
}

/** What a screen does with the touches that reach its page. */
export interface PageHandlers {
  /** The stroke is given page points. */
  onDrag?(touch: PageTouch): Stroke | undefined;
  /** Returns whether it used the tap. Two unused taps in a row zoom. */
  onTap(touch: PageTouch): boolean;
  onSwipe?(step: 1 | -1): void;
}

export interface Camera {
  stage(): Stage;
  view(): Viewport;
  /** Follows a moving finger. */
  follow(view: Viewport): void;
  /** Glides to a view, and redraws the page sharply for it. */
  settle(view: Viewport): void;
}

const DOUBLE_TAP = { ms: 350, reach: 40, zoom: 2.5 };
const SWIPE_LENGTH = 48;
const NOT_ZOOMED = 1.02;
/** A flicked page glides as far as it would have gone in this time. */
const GLIDE_MS = 120;
const STOPPED_MS = 60;

/** Turns touches into camera moves, and hands the rest to the screen in page points. */
export function pageGestures(camera: Camera, handlers: () => PageHandlers): TouchListener {
  let lastTap: { point: Point; time: number } | undefined;
  let motion = { x: 0, y: 0, time: 0 };

  const onPage = (point: Point): Point => toPage(camera.stage(), camera.view(), point);
  const moved = (from: Point, to: Point, growth?: number): Viewport =>
    carried(camera.stage(), camera.view(), from, to, growth);
  const isZoomed = (): boolean => camera.view().zoom > NOT_ZOOMED;
  const touchAt = (point: Point, isFinger: boolean): PageTouch => ({
    point: onPage(point),
    isFinger,
    scale: fitScale(camera.stage()) * camera.view().zoom,
  });

  return {
    onDrag(start, isFinger) {
      const stroke = handlers().onDrag?.(touchAt(start, isFinger));
      return stroke && { ...stroke, move: (point) => stroke.move(onPage(point)) };
    },
    onTap(point, isFinger) {
      const [previous, time] = [lastTap, Date.now()];
      lastTap = undefined;
      if (
        previous &&
        time - previous.time < DOUBLE_TAP.ms &&
        distanceBetween(previous.point, point) < DOUBLE_TAP.reach
      ) {
        camera.settle(moved(point, point, (isZoomed() ? 1 : DOUBLE_TAP.zoom) / camera.view().zoom));
      } else if (!handlers().onTap(touchAt(point, isFinger))) lastTap = { point, time };
    },
    onCarry(from, to, growth) {
      const time = Date.now();
      const glide = GLIDE_MS / Math.max(8, time - motion.time);
      motion = { x: (to.x - from.x) * glide, y: (to.y - from.y) * glide, time };
      camera.follow(moved(from, to, growth));
    },
    onRelease(travel) {
      const isFlick = travel && Date.now() - motion.time < STOPPED_MS;
      camera.settle(isFlick ? moved({ x: 0, y: 0 }, motion) : camera.view());
      if (
        travel &&
        !isZoomed() &&
        Math.abs(travel.x) > Math.max(SWIPE_LENGTH, 1.5 * Math.abs(travel.y))
      ) {
        handlers().onSwipe?.(travel.x < 0 ? 1 : -1);
      }
    },
  };
}
