import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { commitDrafts } from '@/components/inputs/useDraft';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { projectRoute } from '@/features/project/routes';
import type { Scene, ScriptPosition } from '@/model/scene';
import { requiredContext } from '@/utils/requiredContext';

import { entriesOf, type Entry, type SceneEntry } from './rules/entries';
import { type SceneActions, useSceneActions } from './useSceneActions';

/** A reason to choose a place in the script. */
export interface Picking {
  purpose: 'add' | 'split' | 'move';
  /** Where the picker opens, and the scene to split or move. */
  scene?: Scene;
}

export interface ReviewActions extends SceneActions {
  /** Opens a scene's sheet, or closes it. */
  open(scene?: Scene): void;
  /** Opens the picker, or closes it. */
  pick(picking?: Picking): void;
}

export const [ReviewActionsContext, useReviewActions] =
  requiredContext<ReviewActions>('Review actions');

interface ReviewModel {
  entries: Entry[];
  opened?: SceneEntry;
  picking?: Picking;
  actions: ReviewActions;
  finishPick(at: ScriptPosition, staysOpen: boolean): Promise<void>;
  confirm(): void;
}

export function useReview(): ReviewModel {
  const store = useProjectStore();
  const lists = useProject(({ scenes, reviews }) => ({ scenes, reviews }));
  const entries = useMemo(() => entriesOf(lists), [lists]);
  const [openedId, setOpenedId] = useState<string>();
  const [picking, setPicking] = useState<Picking>();
  const sceneActions = useSceneActions();
  const actions = useMemo((): ReviewActions => {
    function open(scene?: Scene): void {
      commitDrafts();
      setOpenedId(scene?.id);
    }
    function pick(next?: Picking): void {
      open();
      setPicking(next);
    }
    return { ...sceneActions, open, pick };
  }, [sceneActions]);

  return {
    entries,
    opened: entries.find(
      (entry): entry is SceneEntry => 'scene' in entry && entry.scene.id === openedId,
    ),
    picking,
    actions,
    async finishPick(at, staysOpen) {
      const moving = picking?.purpose === 'move' ? picking.scene : undefined;
      if (moving) await actions.move(moving, at);
      actions.open(moving ?? (await actions.add(at, `${picking?.purpose} scene`)));
      if (!staysOpen) setPicking(undefined);
    },
    confirm() {
      const { project, scenes } = store.getState();
      if (!project.scenesConfirmed) {
        store.setDetails({ scenesConfirmed: true });
        store.setView({ page: scenes[0]?.startPage ?? 1 });
      }
      router.dismissTo(projectRoute(project.id, 'script'));
    },
  };
}
