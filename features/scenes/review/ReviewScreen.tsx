import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { useSharedSheet } from '@/components/layout/useSharedSheet';
import { MoreMenu } from '@/components/MoreMenu';
import { HistoryButtons } from '@/features/project/HistoryButtons';
import { goBack } from '@/features/project/routes';

import { EntryList, OPEN_KEYWORDS } from './EntryList';
import { PlacePicker } from './PlacePicker';
import { SceneSheet } from './SceneSheet';
import { ReviewActionsContext, useReview } from './useReview';

export function ReviewScreen(): ReactElement {
  const { entries, opened, picking, actions, finishPick, confirm } = useReview();
  const { height, covered } = useSharedSheet(0.5);
  return (
    <ReviewActionsContext value={actions}>
      <Screen
        onBack={goBack}
        actions={
          <>
            <IconButton
              floating
              icon="add"
              label="Add scene"
              onPress={() => actions.pick({ purpose: 'add' })}
            />
            <MoreMenu
              floating
              label="More"
              actions={[
                { label: 'Detect again', icon: 'convert', onPress: actions.detect },
                OPEN_KEYWORDS,
              ]}
            />
          </>
        }
        bar={
          <>
            <HistoryButtons />
            <Button grow icon="check" label="Confirm" onPress={confirm} />
          </>
        }
        overlay={
          (picking ?? opened) && (
            <>
              {picking && (
                <PlacePicker
                  key={picking.purpose}
                  {...picking}
                  opened={opened && { scene: opened.scene, covered }}
                  onPick={finishPick}
                  onClose={() => actions.pick()}
                />
              )}
              {opened && <SceneSheet {...opened} height={picking && height} />}
            </>
          )
        }
      >
        <EntryList entries={entries} />
      </Screen>
    </ReviewActionsContext>
  );
}
