import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Action, Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { CardSlice } from '@/components/layout/Card';
import { FormScreen, Screen, ScreenTitle, useContentPadding } from '@/components/layout/Screen';
import { StatusView } from '@/components/StatusView';
import { useImportLauncher } from '@/features/importing/useImportLauncher';
import { countOf } from '@/utils/text';

import { ProjectRow } from './ProjectRow';
import { useLibrary } from './useLibrary';

export function LibraryScreen(): ReactElement {
  const { projects, ...actions } = useLibrary();
  const { pickFile, openSample } = useImportLauncher();
  const padding = useContentPadding();
  const importAction: Action = { label: 'Import', icon: 'add', onPress: pickFile };
  const sampleAction: Action = { label: 'Try the sample script', onPress: openSample };
  const settingsButton = (
    <IconButton
      floating
      icon="settings"
      label="Settings"
      onPress={() => router.navigate('/settings')}
    />
  );

  if (projects.length === 0) {
    return (
      <FormScreen title="Library" summary="No projects" actions={settingsButton}>
        <StatusView
          icon="script"
          title="Import a screenplay PDF to start"
          message="Slugmark finds its scenes. You mark what your department needs, and cost it. The script never leaves this device."
          actions={[importAction, sampleAction]}
        />
      </FormScreen>
    );
  }
  return (
    <Screen actions={settingsButton} bar={<Button grow {...importAction} />}>
      <FlashList
        data={projects}
        keyExtractor={({ id }) => id}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ScreenTitle title="Library" summary={countOf(projects.length, 'project')} />
        }
        ListFooterComponent={
          <View className="items-center pt-3">
            <Button kind="plain" {...sampleAction} />
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSlice testID="project" isFirst={index === 0} isLast={index === projects.length - 1}>
            <ProjectRow project={item} {...actions} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
