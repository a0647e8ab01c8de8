import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import type { StackScreenProps } from '../../navigation/routes';
import { ControllerFileReview } from './ControllerFileReview';
import { ConversionReview } from './ConversionReview';
import { FormatList } from './FormatList';
import { ImportProgress } from './ImportProgress';
import { useIncomingFile } from './useIncomingFile';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactElement {
  const { state, pickFile, cancelReading } = useIncomingFile(route.params?.uri);
  if (state.status === 'ready') {
    return (
      <ControllerFileReview fileName={state.fileName} file={state.file} onPickFile={pickFile} />
    );
  }
  if (state.status === 'converted') {
    return (
      <ConversionReview
        key={state.conversion.document.controller.id}
        fileName={state.fileName}
        source={state.source}
        initialConversion={state.conversion}
        onPickFile={pickFile}
      />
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
          title="Bring in what you already own"
          message="Choose a file of one of these kinds. You see the result before anything is added."
          action={{ label: 'Choose a file', icon: 'folder-open-outline', onPress: pickFile }}
        />
      )}
      {state.status === 'reading' && (
        <ImportProgress progress={state.progress} onCancel={cancelReading} />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          title="This file cannot be imported"
          message={`${state.message} Your library is unchanged.`}
          action={{ label: 'Choose another file', icon: 'folder-open-outline', onPress: pickFile }}
        />
      )}
      {state.status !== 'reading' && <FormatList />}
    </ScreenFrame>
  );
}
