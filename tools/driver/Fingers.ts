import type { CDPSession, Page } from '@playwright/test';

import type { Point } from '@/model/geometry';

function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Real touch and pen input, in screen points. */
export class Fingers {
  private held: Point[] = [];
  private readonly session: Promise<CDPSession>;

  constructor(page: Page) {
    this.session = page.context().newCDPSession(page);
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    this.held = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await (await this.session).send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Adds a finger to those already down. */
  press(point: Point): Promise<void> {
    return this.send('touchStart', [...this.held, point]);
  }

  async slide(to: Point[], steps: number = 5): Promise<void> {
    const from = this.held;
    for (let step = 1; step <= steps; step++) {
      await this.send(
        'touchMove',
        to.map((end, index) => between(from[index], end, step / steps)),
      );
    }
  }

  lift(): Promise<void> {
    return this.send('touchEnd', []);
  }

  async drag([start, ...path]: Point[], steps?: number): Promise<void> {
    await this.press(start);
    for (const point of path) await this.slide([point], steps);
    await this.lift();
  }

  async pinch({ x, y }: Point, growth: number): Promise<void> {
    const reach = growth > 1 ? 25 : 25 / growth;
    await this.press({ x, y: y - reach });
    await this.press({ x, y: y + reach });
    await this.slide([
      { x, y: y - reach * growth },
      { x, y: y + reach * growth },
    ]);
    await this.lift();
  }

  async dragTip(pointerType: 'pen' | 'mouse', from: Point, to: Point): Promise<void> {
    const session = await this.session;
    const tip = { pointerType, button: 'left', buttons: 1, clickCount: 1 } as const;
    await session.send('Input.dispatchMouseEvent', { ...tip, ...from, type: 'mousePressed' });
    for (const share of [0.3, 0.6, 1]) {
      await session.send('Input.dispatchMouseEvent', {
        ...tip,
        ...between(from, to, share),
        type: 'mouseMoved',
      });
    }
    await session.send('Input.dispatchMouseEvent', {
      ...tip,
      ...to,
      buttons: 0,
      type: 'mouseReleased',
    });
  }
}
