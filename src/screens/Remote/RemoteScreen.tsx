import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { ControllerLoader } from '@/components/ControllerLoader';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/notices/EmptyState';
import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import {
  areSourcesOverlapping,
  putRemoteMapping,
  removeRemoteMapping,
} from '@/core/document/remote/remoteMappings';
import {
  MAX_REMOTE_MAPPINGS,
  REMOTE_LIMIT_MESSAGE,
  type RemoteMapping,
  type RemoteSource,
} from '@/core/document/remote/remoteSchema';
import { useAppContext } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { useToast } from '@/hooks/useToast';
import type { StackScreenProps } from '@/routes/routes';
import { palette, spacing } from '@/theme/tokens';
import { LearnPrompt } from './LearnPrompt';
import { MappingRow } from './MappingRow';
import { MappingSheet } from './MappingSheet';

const MAX_CONTENT_WIDTH = 720;
const LEARN_LABEL = 'Learn a pedal or key';

function RemoteView({ document }: { document: ControllerDocument }): ReactElement {
  const { services, stores } = useAppContext();
  const requireFeature = useFeatureGate();
  const showToast = useToast();
  const [isLearning, setIsLearning] = useState(false);
  const [openMapping, setOpenMapping] = useState<RemoteMapping>();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { controller } = document;
  const { remoteMappings: mappings = [] } = controller;

  function startLearning(): void {
    if (mappings.length >= MAX_REMOTE_MAPPINGS)
      showToast(REMOTE_LIMIT_MESSAGE, { tone: 'warning' });
    else requireFeature('remoteMappings', () => setIsLearning(true));
  }

  /** A source that is mapped already opens its mapping. */
  function finishLearning(source: RemoteSource): void {
    const existing = mappings.find((mapping) => areSourcesOverlapping(mapping.source, source));
    setIsLearning(false);
    setOpenMapping(existing ?? { id: services.createId(), source, events: [] });
  }

  function applyEdit(edit: (current: Controller) => Controller): void {
    // The storage banner reports a failed write and offers Retry.
    void stores.library.getState().updateDocument(controller.id, (current) => ({
      ...current,
      controller: edit(current.controller),
    }));
    setOpenMapping(undefined);
    setIsConfirmingDelete(false);
  }

  function renderContent(): ReactElement {
    if (isLearning) {
      return (
        <LearnPrompt
          controller={controller}
          onLearn={finishLearning}
          onCancel={() => setIsLearning(false)}
        />
      );
    }
    if (mappings.length === 0) {
      return (
        <EmptyState
          icon="remote"
          title="Keep your hands on the keys"
          message="Let a foot pedal, a page turner, a key or an OSC message go to the next song, recall a preset or run any other action."
          action={{ label: LEARN_LABEL, onPress: startLearning }}
        />
      );
    }
    return (
      <>
        <OutlinedCard style={styles.list}>
          {mappings.map((mapping, index) => (
            <MappingRow
              key={mapping.id}
              document={document}
              mapping={mapping}
              hasDivider={index > 0}
              onPress={() => setOpenMapping(mapping)}
            />
          ))}
        </OutlinedCard>
        <ActionButton
          label={LEARN_LABEL}
          icon="ear-hearing"
          variant="primary"
          feature="remoteMappings"
          onPress={startLearning}
        />
        <AppText variant="label" color={palette.textTertiary} style={styles.footnote}>
          Mappings work while this controller is open.
        </AppText>
      </>
    );
  }

  return (
    <ScreenFrame
      title="Remote"
      subtitle={controller.name}
      hasBackButton
      maxContentWidth={MAX_CONTENT_WIDTH}
    >
      {renderContent()}
      {openMapping && (
        <MappingSheet
          document={document}
          mapping={openMapping}
          onSave={(mapping) => applyEdit((current) => putRemoteMapping(current, mapping))}
          onDelete={mappings.includes(openMapping) ? () => setIsConfirmingDelete(true) : undefined}
          onClose={() => setOpenMapping(undefined)}
        />
      )}
      {openMapping && (
        <ConfirmDialog
          isVisible={isConfirmingDelete}
          title="Delete this mapping?"
          message="The pedal or key will no longer run its actions."
          confirmLabel="Delete mapping"
          isDestructive
          onConfirm={() => applyEdit((current) => removeRemoteMapping(current, openMapping.id))}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenFrame>
  );
}

export function RemoteScreen({ route }: StackScreenProps<'Remote'>): ReactElement {
  return (
    <ControllerLoader controllerId={route.params.controllerId}>
      {({ document }) => <RemoteView document={document} />}
    </ControllerLoader>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.sm },
  footnote: { textAlign: 'center' },
});
