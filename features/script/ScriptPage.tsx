import { type ReactElement, useState } from 'react';

import { PageStatus } from '@/features/page/PageStatus';
import { SceneFlag } from '@/features/page/SceneFlag';
import { ZoomablePage } from '@/features/page/ZoomablePage';
import { useProjectStore } from '@/features/project/ProjectContext';

import { createSketch, markingHandlers } from './marking';
import { MarkLayer } from './MarkLayer';
import type { ScriptView } from './useScriptView';
import { useTools } from './useTools';

interface Props {
  view: ScriptView;
  footroom: number;
  covered: number;
}

/** The page with its marks, under the current tool. */
export function ScriptPage({ view, ...stage }: Props): ReactElement {
  const { pageQuery, marks, selected, jumpedTo, focus, select, turnBy } = view;
  const store = useProjectStore();
  const tools = useTools();
  const [sketch] = useState(createSketch);
  const page = pageQuery.data;
  if (!page) return <PageStatus query={pageQuery} />;
  const onPage = selected?.page === page.page ? selected : undefined;
  const handlers = markingHandlers({
    ...tools,
    store,
    sketch,
    page,
    selectedId: onPage?.id,
    select,
    turnBy,
  });
  return (
    <ZoomablePage {...stage} page={page} focus={focus} handlers={handlers}>
      {jumpedTo && <SceneFlag scene={jumpedTo} />}
      <MarkLayer marks={marks} selected={onPage} page={page} sketch={sketch} />
    </ZoomablePage>
  );
}
