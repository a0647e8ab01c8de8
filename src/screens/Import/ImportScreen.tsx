import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { LoadingPlaceholder } from '../../components/common/LoadingPlaceholder';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import type { StackScreenProps } from '../../navigation/routes';
import { ControllerFileReview } from './ControllerFileReview';
import { useIncomingFile } from './useIncomingFile';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactElement {
  const { state, pickFile } = useIncomingFile(route.params?.uri);
  if (state.status === 'ready') {
    return (
      <ControllerFileReview fileName={state.fileName} file={state.file} onPickFile={pickFile} />
    );
  }
  return (
    <ScreenFrame
      title="Import"
      subtitle={state.status === 'idle' ? undefined : state.fileName}
      hasBackButton
    >
      {state.status === 'idle' && (
        <EmptyState
          icon="tray-arrow-down"
          title="Bring in a controller"
          message="Choose a shared controller or a library backup. You see it before anything is added."
          action={{ label: 'Choose a file', icon: 'folder-open-outline', onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && (
        <LoadingPlaceholder label="Reading the file" style={styles.placeholder} />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          title="This file cannot be imported"
          message={`${state.message} Your library is unchanged.`}
          action={{ label: 'Choose another file', icon: 'folder-open-outline', onPress: pickFile }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, minHeight: 200 } });
