import { useQueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { useMemo } from 'react';

import { commitDrafts } from '@/components/inputs/useDraft';
import { notify } from '@/components/overlays/notices';
import type { Edit } from '@/features/project/contents';
import { notifyWithUndo } from '@/features/project/HistoryButtons';
import { replacePages } from '@/features/project/pageQueries';
import { useProjectStore } from '@/features/project/ProjectContext';
import { useWorkspace } from '@/features/project/WorkspaceContext';
import { saving } from '@/model/records';
import type { Doubt, Scene, SceneFields, ScriptPosition } from '@/model/scene';
import { indexById } from '@/utils/collections';
import { countOf } from '@/utils/text';
import { useStableCallback } from '@/utils/useStableCallback';

import { detectScenes } from '../detection/detectScenes';
import type { Script } from '../detection/script';
import { detectAgain } from './rules/detectAgain';
import { renameLocation, settled, withFields } from './rules/fieldEdits';
import { addScene, moveScene, removeScene, setOmitted, startOnPage } from './rules/listEdits';
import { isSameLine, rejecting, type SceneState } from './rules/sceneList';
import { useScriptQuery } from './scriptQuery';

/** Everything that Scene Review can do. Each is one undo step. */
export interface SceneActions {
  edit(scene: Scene, fields: Partial<SceneFields>, joinKey?: string): void;
  answer(scene: Scene, doubt: Doubt, fields?: Partial<SceneFields>): void;
  renameEverywhere(from: string, to: string): void;
  dismiss(line: ScriptPosition): void;
  /** Resolves to the scene that starts there. */
  add(at: ScriptPosition, label?: string): Promise<Scene | undefined>;
  move(scene: Scene, to: ScriptPosition | number): Promise<unknown>;
  omit(scene: Scene, omitted: boolean): Promise<unknown>;
  mergeUp(scene: Scene): Promise<void>;
  remove(scene: Scene): Promise<void>;
  detect(): Promise<void>;
}

export function useSceneActions(): SceneActions {
  const store = useProjectStore();
  const workspace = useWorkspace();
  const client = useQueryClient();
  const scriptQuery = useScriptQuery();
  const loadScript = useStableCallback(() => {
    commitDrafts();
    return client
      .fetchQuery(scriptQuery)
      .catch((error: Error) => void notify(`Nothing was changed. ${error.message}`));
  });

  return useMemo(() => {
    const latest = ({ id }: Scene): Scene | undefined => indexById(store.getState().scenes).get(id);

    function rewrite(
      label: string,
      scene: Scene,
      edit: (scene: Scene) => Scene,
      joinKey?: string,
    ): void {
      const current = latest(scene);
      if (current) store.change(label, { scenes: saving([edit(current)]) }, joinKey);
    }

    /** Resolves to whether the edit was made. */
    async function restructure(
      label: string,
      scene: Scene,
      edit: (state: SceneState, script: Script, scene: Scene) => Edit,
    ): Promise<boolean> {
      const script = await loadScript();
      const current = latest(scene);
      if (script && current) store.change(label, edit(store.getState(), script, current));
      return Boolean(script && current);
    }

    return {
      edit: (scene, fields, joinKey) =>
        rewrite('edit scene', scene, (current) => withFields(current, fields), joinKey),
      answer: (scene, { kind }, fields = {}) =>
        rewrite('check scene', scene, (current) => settled(withFields(current, fields), kind)),
      renameEverywhere: (from, to) =>
        store.change('rename location', renameLocation(store.getState().scenes, from, to)),
      dismiss: (line) =>
        store.change('dismiss suggestion', { reviews: rejecting(store.getState(), line) }),
      async add(at, label = 'add scene') {
        const script = await loadScript();
        if (script) store.change(label, addScene(store.getState(), script, at));
        return store.getState().scenes.find((scene) => isSameLine(scene, at));
      },
      move: (scene, to) =>
        restructure('move scene start', scene, (...context) =>
          moveScene(...context, typeof to === 'number' ? startOnPage(...context, to) : to),
        ),
      omit: (scene, omitted) =>
        restructure('mark omitted', scene, (...context) => setOmitted(...context, omitted)),
      async mergeUp(scene) {
        if (await restructure('merge scenes', scene, removeScene))
          notifyWithUndo(store, `Merged scene ${scene.number} into the one before`);
      },
      async remove(scene) {
        if (await restructure('delete scene', scene, removeScene))
          notifyWithUndo(store, `Deleted scene ${scene.number}`);
      },
      async detect() {
        const script = await loadScript();
        if (!script) return;
        const before = store.getState();
        const detection = detectScenes(script);
        store.change('detect again', detectAgain(before, script, detection));
        replacePages(
          workspace,
          client,
          before.project.id,
          detection.pages.filter((page, index) => !dequal(page, script.pages[index])),
        );
        const kept = before.scenes.filter(latest).length;
        const added = store.getState().scenes.length - kept;
        notify(
          `${countOf(added, 'scene')} added, ${before.scenes.length - kept} removed. Your edits are kept.`,
        );
      },
    };
  }, [store, workspace, client, loadScript]);
}
