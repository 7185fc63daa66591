import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { Card, Section } from '@/components/layout/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useProject } from '@/features/project/ProjectContext';
import { type Scene, sceneTitle } from '@/model/scene';

import { DoubtNotice } from './DoubtNotice';
import { useSceneExtent } from './EntryRow';
import type { SceneEntry } from './rules/entries';
import { SceneForm } from './SceneForm';
import { ScriptExcerpt } from './ScriptExcerpt';
import { useReviewActions } from './useReview';

/** Given a height, the sheet shares the screen with the page, which then serves as its excerpt. */
export function SceneSheet({
  scene,
  doubts,
  height,
}: SceneEntry & { height?: number }): ReactElement {
  const { open, pick, omit, mergeUp, remove } = useReviewActions();
  const [previous, next] = useProject(({ scenes }): (Scene | undefined)[] => [
    scenes[scene.order - 1],
    scenes[scene.order + 1],
  ]);
  const sharesScreen = height !== undefined;

  function closeAfter(action: Promise<void>): void {
    void action.then(() => open());
  }

  return (
    <Sheet
      title={`Scene ${scene.number}`}
      subtitle={useSceneExtent(scene)}
      height={height}
      sharesScreen={sharesScreen}
      onClose={() => open()}
      actions={
        !sharesScreen && (
          <>
            <IconButton
              icon="up"
              label="Previous scene"
              disabled={!previous}
              onPress={() => open(previous)}
            />
            <IconButton
              icon="down"
              label="Next scene"
              disabled={!next}
              onPress={() => open(next)}
            />
          </>
        )
      }
    >
      {!sharesScreen && <ScriptExcerpt scene={scene} />}
      {doubts.map((doubt) => (
        <DoubtNotice key={doubt.kind} scene={scene} doubt={doubt} />
      ))}
      <Section
        title="Fields"
        footnote={scene.speakers.length > 0 ? `Speaking: ${scene.speakers.join(', ')}` : undefined}
      >
        <SceneForm key={scene.id} scene={scene} />
      </Section>
      <Section
        title="Start and end"
        footnote="When two scenes merge, the first keeps its number and fields."
      >
        <Card>
          <ListRow
            icon="split"
            title="Split at a line"
            onPress={() => pick({ purpose: 'split', scene })}
          />
          {previous && (
            <ListRow
              icon="merge"
              title="Merge with previous"
              details={[sceneTitle(previous)]}
              onPress={() => closeAfter(mergeUp(scene))}
            />
          )}
          {next && (
            <ListRow
              icon="merge"
              title="Merge with next"
              details={[sceneTitle(next)]}
              onPress={() => closeAfter(mergeUp(next))}
            />
          )}
          <ListRow
            icon="script"
            title="Move the start"
            onPress={() => pick({ purpose: 'move', scene })}
          />
        </Card>
      </Section>
      <Card>
        <SwitchRow
          label="Omitted"
          detail="It keeps its number and has no length."
          value={scene.omitted}
          onChange={(omitted) => omit(scene, omitted)}
        />
        <ListRow
          icon="delete"
          tone="danger"
          title="Delete scene"
          details={['Its marks go to the scene before.']}
          onPress={() => closeAfter(remove(scene))}
        />
      </Card>
    </Sheet>
  );
}
