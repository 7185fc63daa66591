import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { commitDrafts } from '@/components/inputs/useDraft';
import { storedMark } from '@/features/annotations/markActions';
import type { ShowStep } from '@/features/project/HistoryButtons';
import { useStoredPage } from '@/features/project/pageQueries';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import type { Annotation } from '@/model/annotation';
import { boundsOf, clamp, type Rect } from '@/model/geometry';
import type { ScriptPage } from '@/model/pageText';
import { savedIn } from '@/model/records';
import { headingRect, type Scene } from '@/model/scene';
import { sceneOpening } from '@/model/sceneAssignment';
import { indexById } from '@/utils/collections';
import { useStableCallback } from '@/utils/useStableCallback';

export interface ScriptView {
  pageNumber: number;
  pageQuery: UseQueryResult<ScriptPage>;
  /** The marks on the page that is on show. */
  marks: readonly Annotation[];
  selected?: Annotation;
  /** The selected mark's scene, or the one jumped to, or the one that the page opens with. */
  scene?: Scene;
  jumpedTo?: Scene;
  /** The part of the page to keep in view. */
  focus?: Rect;
  turnTo(page: number): void;
  turnBy(step: number): void;
  jumpTo(scene: Scene): void;
  select(mark?: Annotation): void;
  showStep: ShowStep;
}

export function useScriptView(): ScriptView {
  const store = useProjectStore();
  const pageNumber = useProject(({ view, project }) => Math.min(view.page, project.pageCount));
  const pageQuery = useStoredPage(pageNumber);
  const shown = pageQuery.data?.page;
  const marks = useProject(({ annotations }) => annotations.filter(({ page }) => page === shown));
  const selected = useProject(({ selectedMarkId }) => storedMark(store, selectedMarkId));
  const [jumpedId, setJumpedId] = useState('');
  const [jumped, scene] = useProject(({ scenes }) => {
    const target = indexById(scenes).get(jumpedId);
    const onPage = target?.startPage === pageNumber ? target : undefined;
    return [
      onPage,
      selected
        ? indexById(scenes).get(selected.sceneId ?? '')
        : (onPage ?? sceneOpening(scenes, pageNumber)),
    ];
  });
  const jumpedTo = shown === pageNumber ? jumped : undefined;

  const select = useStableCallback((mark?: Annotation) => {
    commitDrafts();
    if (mark) setJumpedId('');
    store.selectMark(mark);
  });

  const turnTo = useStableCallback((wanted: number) => {
    const page = clamp(wanted, 1, store.getState().project.pageCount);
    if (page === store.getState().view.page) return;
    select();
    setJumpedId('');
    store.setView({ page });
  });

  return {
    pageNumber,
    pageQuery,
    marks,
    selected,
    scene,
    jumpedTo,
    focus:
      selected && selected.page === shown
        ? boundsOf(selected.rects)
        : jumpedTo && headingRect(jumpedTo),
    select,
    turnTo,
    turnBy: (step) => turnTo(store.getState().view.page + step),
    jumpTo: useStableCallback(({ id, startPage }: Scene) => {
      select();
      turnTo(startPage);
      setJumpedId(id);
    }),
    // An undo that happens out of sight would look like nothing, so the page turns to it.
    showStep: useStableCallback(({ edit }, wayBack) => {
      const pages = new Set(
        [...savedIn(edit.annotations), ...savedIn(wayBack.edit.annotations)].map(
          ({ page }) => page,
        ),
      );
      if (pages.size !== 1 || Object.keys(edit).length > 1) return false;
      const [page] = pages;
      turnTo(page);
      return page === pageNumber && !wayBack.label.startsWith('edit');
    }),
  };
}
