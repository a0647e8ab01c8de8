import type { ReactElement } from 'react';

import { ControllerLoader } from '@/components/ControllerLoader';
import { useLockedFeatures } from '@/hooks/useFeature';
import type { StackScreenProps } from '@/routes/routes';
import { EditorWorkspace } from './EditorWorkspace';
import { PlayOnlyNotice } from './PlayOnlyNotice';

export function EditorScreen({ route }: StackScreenProps<'Editor'>): ReactElement {
  const { controllerId } = route.params;
  const lockedFeatures = useLockedFeatures(controllerId);
  return (
    <ControllerLoader controllerId={controllerId}>
      {({ document, runtime: { model } }) =>
        lockedFeatures.length > 0 ? (
          <PlayOnlyNotice controller={document.controller} lockedFeatures={lockedFeatures} />
        ) : (
          model.type === 'modular' && (
            <EditorWorkspace key={controllerId} document={document} model={model} />
          )
        )
      }
    </ControllerLoader>
  );
}
