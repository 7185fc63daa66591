import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '@/components/Button';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import type { PickedFile } from '@/features/core/files/FileStore';
import { goToLibrary } from '@/features/project/routes';

import type { Progress } from './readPages';
import { useImport } from './useImport';
import { useChosenFile, useImportLauncher } from './useImportLauncher';

function stepText(progress: Progress | undefined): string {
  if (!progress) return 'Opening the file';
  const { pagesRead, pageCount } = progress;
  return pagesRead < pageCount ? `Reading page ${pagesRead + 1} of ${pageCount}` : 'Finding scenes';
}

function ImportStatus({ file }: { file: PickedFile }): ReactElement {
  const { progress, failure, retry } = useImport(file);
  const { pickFile } = useImportLauncher();

  if (failure) {
    const wayOn = failure.canRetry
      ? { label: 'Retry', onPress: retry }
      : { label: 'Choose another file', onPress: pickFile };
    return (
      <StatusView
        isError
        {...failure}
        actions={[wayOn, { label: 'Back to Library', onPress: goToLibrary }]}
      />
    );
  }
  return (
    <StatusView icon="script" title="Importing" message={file.name}>
      <View className="mt-5 h-1.5 w-full">
        <ProgressBar
          aria-label="Import progress"
          animatedValue={progress ? progress.pagesRead / progress.pageCount : 0}
          style={{ height: 6, borderRadius: 3 }}
        />
      </View>
      <Text variant="caption" className="mb-4">
        {stepText(progress)}
      </Text>
      <Button kind="soft" label="Cancel" onPress={goToLibrary} />
    </StatusView>
  );
}

export function ImportScreen(): ReactElement {
  const { file } = useChosenFile();
  return file ? <ImportStatus file={file} /> : <Redirect href="/" />;
}
