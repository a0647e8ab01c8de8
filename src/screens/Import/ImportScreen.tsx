import type { ReactElement } from 'react';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { StackScreenProps } from '@/routes/routes';
import { ControllerFileReview } from './ControllerFileReview';
import { ConversionReview } from './ConversionReview';
import { FilePrompt } from './FilePrompt';
import { ImportProgress } from './ImportProgress';
import { useIncomingFile } from './useIncomingFile';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactElement {
  const { state, pickFile, cancelReading } = useIncomingFile(route.params?.uri);
  if (state.status === 'ready') {
    return (
      <ControllerFileReview
        key={state.readId}
        fileName={state.fileName}
        file={state.file}
        onPickFile={pickFile}
      />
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
      {state.status === 'reading' ? (
        <ImportProgress title="Reading the file" percent={state.percent} onCancel={cancelReading} />
      ) : (
        <FilePrompt
          isTemplate={state.status === 'failed' && state.isTemplate}
          problem={state.status === 'failed' ? state.message : undefined}
          onPickFile={pickFile}
        />
      )}
    </ScreenFrame>
  );
}
