import Big from 'big.js';

import type { AnnotationDetails } from './annotation';

type Costing = Pick<AnnotationDetails, 'qty' | 'unitCost' | 'days'>;

/** qty × unit cost × days in decimal arithmetic, rounded half up to two places. */
export function lineTotal({ qty, unitCost, days }: Costing): Big {
  return new Big(qty).times(unitCost).times(days).round(2, Big.roundHalfUp);
}

/** Subtotals add the rounded lines, so that a printed column adds up. */
export function sumOf(lineTotals: readonly Big[]): Big {
  return lineTotals.reduce((sum, total) => sum.plus(total), new Big(0));
}

/** For files: `1500.00`, with more places only where the amount has them. */
export function plainAmount(amount: Big | number): string {
  const [whole, places = ''] = new Big(amount).toFixed().split('.');
  return `${whole}.${places.padEnd(2, '0')}`;
}
