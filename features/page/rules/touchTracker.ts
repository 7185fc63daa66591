import { distanceBetween, type Point } from '@/model/geometry';

export interface Contact extends Point {
  id: number;
}

/** A drag that something on the page has taken. */
export interface Stroke {
  move(point: Point): void;
  end(): void;
  cancel(): void;
}

/** What touches turn out to mean. Points are on the stage. */
export interface TouchListener {
  /** One contact starts to drag. If no stroke takes it, it pans. */
  onDrag(start: Point, isFinger: boolean): Stroke | undefined;
  onTap(point: Point, isFinger: boolean): void;
  onCarry(from: Point, to: Point, growth: number): void;
  /** Panning has ended. `travel` is given if one contact did all of it. */
  onRelease(travel?: Point): void;
}

export interface TouchTracker {
  down(contacts: readonly Contact[], isFinger: boolean): void;
  move(contacts: readonly Contact[]): void;
  up(contacts: readonly Contact[]): void;
  cancel(): void;
}

type Phase =
  | { name: 'pressing'; path: Point[] }
  | { name: 'stroking'; stroke: Stroke }
  | { name: 'panning'; start?: Point };

/** How far a contact may wander and still be a tap. */
const SLOP = { finger: 6, tip: 3 };

const midpoint = ([a, b = a]: Point[]): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const spread = ([a, b]: Point[]): number => (b ? Math.max(1, distanceBetween(a, b)) : 1);

/** Tells taps, strokes, pans and pinches apart. The first contact decides between finger and pen. */
export function trackTouches(listener: TouchListener): TouchTracker {
  const held = new Map<number, Point>();
  let phase: Phase | undefined;
  let isFinger = true;

  function press(path: Point[], point: Point): Phase {
    const [start] = path;
    path.push(point);
    if (distanceBetween(start, point) < (isFinger ? SLOP.finger : SLOP.tip))
      return { name: 'pressing', path };
    const stroke = listener.onDrag(start, isFinger);
    if (stroke) path.slice(1).forEach((passed) => stroke.move(passed));
    else listener.onCarry(start, point, 1);
    return stroke ? { name: 'stroking', stroke } : { name: 'panning', start };
  }

  function move(contacts: readonly Contact[]): void {
    const before = [...held.values()];
    for (const { id, x, y } of contacts) if (held.has(id)) held.set(id, { x, y });
    const after = [...held.values()];
    if (after.every((point, index) => distanceBetween(point, before[index]) === 0)) return;
    if (phase?.name === 'pressing') phase = press(phase.path, after[0]);
    else if (phase?.name === 'stroking') phase.stroke.move(after[0]);
    else listener.onCarry(midpoint(before), midpoint(after), spread(after) / spread(before));
  }

  function finish(last?: Point): void {
    const ended = phase;
    phase = undefined;
    held.clear();
    if (ended?.name === 'pressing' && last) listener.onTap(ended.path[0], isFinger);
    if (ended?.name === 'stroking') ended.stroke[last ? 'end' : 'cancel']();
    if (ended?.name === 'panning') {
      listener.onRelease(
        ended.start && last && { x: last.x - ended.start.x, y: last.y - ended.start.y },
      );
    }
  }

  return {
    move,
    down(contacts, fingers) {
      for (const { id, x, y } of contacts) {
        if (!phase) {
          isFinger = fingers;
          phase = { name: 'pressing', path: [{ x, y }] };
        } else if (isFinger && !held.has(id)) {
          if (phase.name === 'stroking') phase.stroke.cancel();
          phase = { name: 'panning' };
        } else continue; // A hand resting beside a pen.
        held.set(id, { x, y });
      }
    },
    up(contacts) {
      move(contacts);
      const [last] = held.values();
      for (const { id } of contacts) held.delete(id);
      if (held.size === 0) finish(last);
    },
    cancel: () => finish(),
  };
}
