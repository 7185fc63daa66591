import type { ReactElement } from 'react';

import type { Action } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useProject } from '@/features/project/ProjectContext';
import type { Doubt, Scene } from '@/model/scene';

import { useReviewActions } from './useReview';

/** A doubt's reason, with its one-tap fix and "Looks right". */
export function DoubtNotice({ scene, doubt }: { scene: Scene; doubt: Doubt }): ReactElement {
  const { answer, pick, remove } = useReviewActions();
  const previous = useProject(({ scenes }) => scenes[scene.order - 1]);
  const { kind, reason, fix } = doubt;
  const fixes: Action[] = [];
  if (fix) fixes.push({ label: fix.label, onPress: () => answer(scene, doubt, fix.fields) });
  if (kind === 'numberGap')
    fixes.push({ label: 'Find it', onPress: () => pick({ purpose: 'add', scene: previous }) });
  if (kind === 'maybeNotScene' || kind === 'numberMissing')
    fixes.push({ label: 'Not a scene', onPress: () => remove(scene) });
  return (
    <Notice
      text={reason}
      actions={[...fixes, { label: 'Looks right', onPress: () => answer(scene, doubt) }]}
    />
  );
}
