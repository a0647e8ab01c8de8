import { type ReactElement, useState } from 'react';

import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SwitchRow } from '@/components/fields/SwitchRow';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { describeDocument } from './describeDocument';
import { DocumentDetails } from './DocumentDetails';
import { PreviewColumns } from './PreviewColumns';
import { ReviewFrame } from './ReviewFrame';
import { useInitialLibraryIds } from './useInitialLibraryIds';

interface ControllerFileReviewProps {
  fileName: string;
  file: ControllerFile;
  onPickFile: () => void;
}

/** Previews a shared controller, or a backup from which the user chooses what to restore. */
export function ControllerFileReview({
  fileName,
  file,
  onPickFile,
}: ControllerFileReviewProps): ReactElement {
  const { controllers, images } = file;
  const libraryIds = useInitialLibraryIds();
  const isBackup = controllers.length > 1;
  const [selected, setSelected] = useState(() =>
    controllers.filter(({ controller }) => !isBackup || !libraryIds.has(controller.id))
  );
  const [previewed, setPreviewed] = useState(selected[0] ?? controllers[0]);

  return (
    <ReviewFrame
      title={isBackup ? 'Restore a backup' : 'Import'}
      subtitle={fileName}
      file={{ controllers: selected, images }}
      onPickFile={onPickFile}
    >
      {previewed && (
        <PreviewColumns document={previewed} images={images}>
          {isBackup && (
            <OutlinedCard
              title={`${selected.length} of ${controllers.length} chosen`}
              icon="backup-restore"
            >
              {controllers.map((document) => (
                <SwitchRow
                  key={document.controller.id}
                  title={document.controller.name}
                  subtitle={
                    libraryIds.has(document.controller.id)
                      ? 'Already in your library'
                      : describeDocument(document)
                  }
                  hasDivider
                  value={selected.includes(document)}
                  onChange={(isChosen) => {
                    setPreviewed(document);
                    setSelected(
                      controllers.filter((other) =>
                        other === document ? isChosen : selected.includes(other)
                      )
                    );
                  }}
                />
              ))}
            </OutlinedCard>
          )}
          <DocumentDetails document={previewed} />
        </PreviewColumns>
      )}
    </ReviewFrame>
  );
}
