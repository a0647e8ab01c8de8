import { Fragment, type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/notices/EmptyState';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ControllerLoader } from '@/components/ControllerLoader';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { hasAnyNotes, listHelpPages } from '@/core/controllers/modular/controllerNotes';
import { useFeatureGate } from '@/hooks/useFeature';
import type { StackScreenProps } from '@/routes/routes';
import { ModuleHelpCard } from './ModuleHelpCard';
import { NOTES_CONTENT_WIDTH, NotesEditor } from './NotesEditor';

export function NotesScreen({ route }: StackScreenProps<'Notes'>): ReactElement {
  return (
    <ControllerLoader controllerId={route.params.controllerId}>
      {({ document }) => <ControllerNotes document={document} />}
    </ControllerLoader>
  );
}

/** Every plan can read notes; writing them needs the `notes` feature. */
function ControllerNotes({ document }: { document: ControllerDocument }): ReactElement {
  const { controller, pages } = document;
  const requireFeature = useFeatureGate();
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <NotesEditor controller={controller} onClose={() => setIsEditing(false)} />;

  const startEditing = (): void => requireFeature('notes', () => setIsEditing(true));
  return (
    <ScreenFrame
      title="Notes"
      subtitle={controller.name}
      hasBackButton
      maxContentWidth={NOTES_CONTENT_WIDTH}
      actions={
        <ActionButton
          label="Edit"
          aria-label="Edit notes"
          icon="pencil-outline"
          variant="secondary"
          feature="notes"
          onPress={startEditing}
        />
      }
    >
      {!hasAnyNotes(document) && (
        <EmptyState
          icon="note-text-outline"
          title="No notes yet"
          message="Tell the people you share this controller with how to set it up and play it. Help text that you give a module in the Editor appears here too."
          action={{ label: 'Write notes', icon: 'pencil-outline', onPress: startEditing }}
        />
      )}
      {controller.notes ? (
        <OutlinedCard title="About this controller" icon="note-text-outline">
          <AppText selectable>{controller.notes}</AppText>
        </OutlinedCard>
      ) : null}
      {listHelpPages(document).map((page) => (
        <Fragment key={page.id}>
          <SectionHeader title={pages.length > 1 ? `Controls · ${page.name}` : 'Controls'} />
          <ModuleHelpCard document={document} helpPage={page} />
        </Fragment>
      ))}
    </ScreenFrame>
  );
}
