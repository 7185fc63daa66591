import type { ReactElement } from 'react';

import { ManyChoices } from '@/components/inputs/ManyChoices';
import { notify } from '@/components/overlays/notices';

import type { Column } from './rules/columns';

interface Props {
  label: string;
  all: readonly Column[];
  chosen: readonly Column[];
  onChange(ids: string[]): void;
}

/** Which columns to show. The last one stays. */
export function ColumnChoices({ label, all, chosen, onChange }: Props): ReactElement {
  return (
    <ManyChoices
      label={label}
      limit={all.length}
      options={all.map(({ id, name }) => ({ value: id, label: name }))}
      values={chosen.map(({ id }) => id)}
      onChange={(ids) => (ids.length > 0 ? onChange(ids) : notify('At least one column stays.'))}
    />
  );
}
