import { clamp, type Point, type Rect, type Size } from '@/model/geometry';

/** The area that shows the page, in screen points. */
export interface Stage extends Size {
  page: Size;
  /** The height of the controls that float over the stage's foot. */
  footroom: number;
  /** The height of the sheet that lies over the stage, or 0. */
  covered: number;
}

/** Where the page's top left corner is on the stage. At zoom 1 the page fits. */
export interface Viewport extends Point {
  zoom: number;
}

const MAX_ZOOM = 6;
export const AT_REST: Viewport = { x: 0, y: 0, zoom: 1 };

/** A stage too low for the whole page, as on a phone held sideways, shows it at this scale. */
const READABLE_SCALE = 0.5;
/** Room around a revealed mark, for its handles. */
const CLEARANCE = 28;

/** Screen points to a page point, at zoom 1. */
export function fitScale({ width, height, footroom, page }: Stage): number {
  return Math.min(width / page.width, Math.max((height - footroom) / page.height, READABLE_SCALE));
}

export function toPage(stage: Stage, view: Viewport, { x, y }: Point): Point {
  const scale = fitScale(stage) * view.zoom;
  return { x: (x - view.x) / scale, y: (y - view.y) / scale };
}

/** Above a sheet the page may shrink until all of it shows. */
function allowedZoom(stage: Stage, zoom: number): number {
  const aboveSheet = (stage.height - stage.covered) / (stage.page.height * fitScale(stage));
  return clamp(zoom, stage.covered > 0 ? clamp(aboveSheet, 0.25, 1) : 1, MAX_ZOOM);
}

/** A page that fits is centred, and one that doesn't leaves no gap. Either may slide from under a sheet. */
function allowedOffset(
  offset: number,
  length: number,
  room: number,
  uncovered: number = room,
): number {
  const highest = Math.max(0, (room - length) / 2);
  const lowest = length > room || uncovered < room ? uncovered - length : highest;
  return clamp(offset, Math.min(lowest, highest), highest);
}

function uncoveredHeight({ height, footroom, covered }: Stage): number {
  return height - Math.max(footroom, covered);
}

export function confined(stage: Stage, view: Viewport): Viewport {
  const zoom = allowedZoom(stage, view.zoom);
  const scale = fitScale(stage) * zoom;
  const { page, width, height, footroom } = stage;
  return {
    zoom,
    x: allowedOffset(view.x, page.width * scale, width),
    y: allowedOffset(view.y, page.height * scale, height - footroom, uncoveredHeight(stage)),
  };
}

/** Pans and zooms so that what was under `from` is under `to`. */
export function carried(
  stage: Stage,
  view: Viewport,
  from: Point,
  to: Point,
  growth: number = 1,
): Viewport {
  const zoom = allowedZoom(stage, view.zoom * growth);
  const ratio = zoom / view.zoom;
  return confined(stage, {
    zoom,
    x: to.x - (from.x - view.x) * ratio,
    y: to.y - (from.y - view.y) * ratio,
  });
}

/** The least movement that brings part of the page into view, clear of any sheet. */
export function revealing(stage: Stage, view: Viewport, rect: Rect): Viewport {
  const fit = fitScale(stage);
  const height = uncoveredHeight(stage);
  const fitting = Math.min(stage.width / rect.w, (height - 2 * CLEARANCE) / rect.h) / fit;
  const zoom = allowedZoom(stage, fitting > 0 ? Math.min(view.zoom, fitting) : view.zoom);
  const scale = fit * zoom;
  function slid(offset: number, start: number, length: number, room: number): number {
    const margin = clamp((room - length * scale) / 2, 0, CLEARANCE);
    return Math.max(
      Math.min(offset, room - margin - (start + length) * scale),
      margin - start * scale,
    );
  }
  return confined(stage, {
    zoom,
    x: slid(view.x, rect.x, rect.w, stage.width),
    y: slid(view.y, rect.y, rect.h, height),
  });
}
