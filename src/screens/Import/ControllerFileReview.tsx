import { type ReactElement, useState } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { OutlinedCard } from '../../components/common/OutlinedCard';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SwitchRow } from '../../components/common/SwitchRow';
import type { ControllerFile } from '../../core/controllerFile/controllerFile';
import { useAppStore } from '../../hooks/useAppContext';
import { describeDocument } from './describeDocument';
import { DocumentDetails } from './DocumentDetails';
import { PlanLimitNotice } from './PlanLimitNotice';
import { PreviewColumns } from './PreviewColumns';
import { useAddToLibrary } from './useAddToLibrary';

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
  const entries = useAppStore('library', (state) => state.entries);
  const { isAdding, addToLibrary } = useAddToLibrary();
  const libraryIds = new Set(entries.map((entry) => entry.controller.id));
  const isBackup = controllers.length > 1;
  const [selected, setSelected] = useState(() =>
    controllers.filter(({ controller }) => !isBackup || !libraryIds.has(controller.id))
  );
  const [previewed, setPreviewed] = useState(selected[0] ?? controllers[0]);

  return (
    <ScreenFrame
      title={isBackup ? 'Restore a backup' : 'Import'}
      subtitle={fileName}
      hasBackButton
      footer={
        <>
          <ActionButton label="Other file" onPress={onPickFile} />
          <ActionButton
            label="Add to library"
            variant="primary"
            isBusy={isAdding}
            isDisabled={selected.length === 0}
            onPress={() => void addToLibrary({ controllers: selected, images })}
          />
        </>
      }
    >
      {!isAdding && <PlanLimitNotice addedCount={selected.length} />}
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
    </ScreenFrame>
  );
}
