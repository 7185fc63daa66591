import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { optionsOf, Tabs } from '@/components/inputs/Choice';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { notify } from '@/components/overlays/notices';
import { Text } from '@/components/Text';
import { useDismissKeys } from '@/components/useKeyPress';
import { Pager } from '@/features/page/Pager';
import { PageStatus } from '@/features/page/PageStatus';
import type { PageTouch } from '@/features/page/rules/pageGestures';
import { SceneFlag } from '@/features/page/SceneFlag';
import { ZoomablePage } from '@/features/page/ZoomablePage';
import { useStoredPage } from '@/features/project/pageQueries';
import { useProject } from '@/features/project/ProjectContext';
import { clamp } from '@/model/geometry';
import { headingRect, type Scene, type ScriptPosition } from '@/model/scene';
import { comparePositions } from '@/model/sceneAssignment';

import { LineList } from './LineList';
import { placeTapped, scriptLinesOf } from './rules/scriptLines';
import type { Picking } from './useReview';

interface Props extends Picking {
  /** The scene whose sheet lies over the picker, and how much it covers. */
  opened?: { scene: Scene; covered: number };
  onPick(at: ScriptPosition, staysOpen: boolean): void;
  onClose(): void;
}

const VIEWS = optionsOf(['Lines', 'Page']);
const BAR_HEIGHT = 80;

/** Chooses where a scene starts: from a page's lines, or by tapping the page itself. */
export function PlacePicker({ purpose, scene, opened, onPick, onClose }: Props): ReactElement {
  const { scenes, reviews, project } = useProject((state) => state);
  const lastAdded = scenes.findLast(({ source }) => source === 'manual');
  const [pageNumber, setPageNumber] = useState(
    (scene ?? lastAdded)?.startPage ?? reviews[0]?.reading.unreadPages[0] ?? 1,
  );
  const [view, setView] = useState('Lines');
  const query = useStoredPage(pageNumber);
  const footroom = useSafeAreaInsets().bottom + BAR_HEIGHT;
  useDismissKeys(() => opened ?? onClose());

  const page = query.data;
  const lines =
    page && !reviews[0]?.reading.unreadPages.includes(page.page) ? scriptLinesOf(page) : [];
  const showsLines = view === 'Lines' && lines.length > 0;
  const starting = scenes.filter(({ startPage }) => startPage === page?.page);
  const goal = {
    add: 'the new scene starts',
    split: `scene ${scene?.number} splits`,
    move: `scene ${scene?.number} starts`,
  }[purpose];

  function canPick(at: ScriptPosition): boolean {
    if (purpose !== 'split' || !scene) return true;
    const next = scenes[scene.order + 1];
    return comparePositions(scene, at) < 0 && (!next || comparePositions(at, next) < 0);
  }

  function onTap({ point }: PageTouch): boolean {
    const at = page && placeTapped(page, [...starting, ...lines], point);
    // The page stays for the next scene, since a scan has many to add.
    if (at && canPick(at)) onPick(at, purpose === 'add');
    else if (at) notify(`That is outside scene ${scene?.number}.`);
    return true;
  }

  return (
    <View className="absolute inset-0 bg-ground">
      <HeaderBar
        middle={
          lines.length > 0 && <Tabs label="View" options={VIEWS} value={view} onChange={setView} />
        }
        actions={
          <Button kind="soft" label={purpose === 'add' ? 'Done' : 'Cancel'} onPress={onClose} />
        }
      />
      <Text variant="strong" role="heading" className="px-gutter pb-2 text-center">
        {showsLines ? 'Pick the line' : 'Tap the page'} where {goal}
      </Text>
      {!page && <PageStatus query={query} />}
      {page && showsLines && (
        <LineList
          key={page.page}
          lines={lines}
          scenes={starting}
          first={scene}
          footroom={footroom}
          canPick={canPick}
          onPick={(at) => onPick(at, false)}
        />
      )}
      {page && !showsLines && (
        <ZoomablePage
          page={page}
          footroom={footroom}
          covered={opened?.covered}
          focus={opened?.scene.startPage === page.page ? headingRect(opened.scene) : undefined}
          handlers={{
            onTap,
            onSwipe: (step) => setPageNumber(clamp(pageNumber + step, 1, project.pageCount)),
          }}
        >
          {starting.map((flagged) => (
            <SceneFlag key={flagged.id} scene={flagged} />
          ))}
        </ZoomablePage>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
        <FloatingBar>
          <Pager page={pageNumber} onTurn={setPageNumber} />
        </FloatingBar>
      </View>
    </View>
  );
}
