import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useIsWide } from '@/components/layout/useIsWide';
import { useKeyboardHeight } from '@/components/layout/useKeyboardHeight';
import { useSharedSheet } from '@/components/layout/useSharedSheet';
import { AnnotationSheet } from '@/features/annotations/sheet/AnnotationSheet';
import { PageMarksSheet } from '@/features/annotations/sheet/PageMarksSheet';
import { Pager } from '@/features/page/Pager';
import { FLOATING_SHADOW } from '@/theme/tokens';

import { SceneDrawer, ScenePanel } from './ScenePanel';
import { ScriptHeader } from './ScriptHeader';
import { ScriptPage } from './ScriptPage';
import { Toolbar } from './Toolbar';
import { useScriptKeys } from './useScriptKeys';
import { useScriptView } from './useScriptView';

export function ScriptScreen(): ReactElement {
  const view = useScriptView();
  const { selected, scene, select } = view;
  const isWide = useIsWide();
  const keyboardHeight = useKeyboardHeight();
  const { height, covered } = useSharedSheet(isWide ? 0.76 : 0.58);
  const [list, setList] = useState<'scenes' | 'marks'>();
  const [footroom, setFootroom] = useState<number>();
  const showScenes = useCallback(() => setList('scenes'), []);
  const closeList = (): void => setList(undefined);
  useScriptKeys(view);

  function showMarks(): void {
    select();
    setList('marks');
  }

  const page = view.pageQuery.data;
  const sheet =
    page &&
    (selected ? (
      <AnnotationSheet mark={selected} page={page} height={height} onSelect={select} />
    ) : (
      list === 'marks' && (
        <PageMarksSheet
          marks={view.marks}
          page={page}
          height={height}
          onOpen={select}
          onClose={closeList}
        />
      )
    ));

  // On a tablet, sheets rise in the side column, and leave the page and the tools clear.
  return (
    <View className="flex-1 flex-row overflow-hidden bg-ground">
      {isWide && (
        <View className="w-[344px] overflow-hidden border-r border-line">
          <ScenePanel current={scene} onJump={view.jumpTo} />
          {sheet}
        </View>
      )}
      <View className="flex-1">
        <ScriptHeader scene={scene} onShowScenes={isWide ? undefined : showScenes} />
        {footroom !== undefined && (
          <ScriptPage
            view={view}
            footroom={footroom}
            covered={sheet && !isWide ? covered : keyboardHeight}
          />
        )}
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 bottom-0 gap-1.5"
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setFootroom(layout.height)
          }
        >
          <View
            pointerEvents="box-none"
            className="w-full max-w-[444px] flex-row gap-2 self-center px-3"
          >
            <View className="flex-1 rounded-pill bg-surface" style={{ boxShadow: FLOATING_SHADOW }}>
              <Pager page={view.pageNumber} onTurn={view.turnTo} />
            </View>
            <IconButton floating icon="marks" label="Marks on this page" onPress={showMarks} />
          </View>
          <Toolbar showStep={view.showStep} />
        </View>
        {!isWide && sheet}
      </View>
      {!isWide && list === 'scenes' && (
        <SceneDrawer current={scene} onJump={view.jumpTo} onClose={closeList} />
      )}
    </View>
  );
}
