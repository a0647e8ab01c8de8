import { type ReactElement, useCallback, useState } from 'react';

import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { createSlicedTask } from '@/core/common/slicedTask';
import { runSteps } from '@/core/common/steps';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { useAppContext } from '@/hooks/useAppContext';
import { describeContent } from './describeContent';
import { DocumentDetails } from './DocumentDetails';
import { PreviewColumns } from './PreviewColumns';
import { ReviewFrame } from './ReviewFrame';
import { useEntryDocument } from './useEntryDocument';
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
  const { clock } = useAppContext().services;
  const { entries } = file;
  const libraryIds = useInitialLibraryIds();
  const isBackup = entries.length > 1;
  const [selected, setSelected] = useState(() =>
    entries.filter(({ controller }) => !isBackup || !libraryIds.has(controller.id))
  );
  const [previewed, setPreviewed] = useState(selected[0] ?? entries[0]);
  const { document, isOutdated } = useEntryDocument(previewed, entries[0]);
  const readImage = useCallback(
    (imageUri: string, signal: AbortSignal) =>
      runSteps(file.readImage(imageUri), createSlicedTask(clock, signal)),
    [file, clock]
  );

  return (
    <ReviewFrame
      title={isBackup ? 'Restore a backup' : 'Import'}
      subtitle={fileName}
      file={{ ...file, entries: selected }}
      onPickFile={onPickFile}
    >
      {document && (
        <PreviewColumns document={document} readImage={readImage} isOutdated={isOutdated}>
          {isBackup && (
            <OutlinedCard
              title={`${selected.length} of ${entries.length} chosen`}
              icon="backup-restore"
            >
              {entries.map((entry) => (
                <SwitchRow
                  key={entry.controller.id}
                  title={entry.controller.name}
                  subtitle={
                    libraryIds.has(entry.controller.id)
                      ? 'Already in your library'
                      : describeContent(entry.controller, entry.counts)
                  }
                  hasDivider
                  value={selected.includes(entry)}
                  onChange={(isChosen) => {
                    setPreviewed(entry);
                    setSelected(
                      entries.filter((other) =>
                        other === entry ? isChosen : selected.includes(other)
                      )
                    );
                  }}
                />
              ))}
            </OutlinedCard>
          )}
          <DocumentDetails document={document} />
        </PreviewColumns>
      )}
    </ReviewFrame>
  );
}
