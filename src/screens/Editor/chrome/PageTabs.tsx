import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { PageChooser } from '@/components/surfaceFrame/PageChooser';
import { addPage } from '@/core/editor/edits/pageEdits';
import { useHasFeature } from '@/hooks/useFeature';
import { spacing } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { useIsNarrowWindow } from '../useIsNarrowWindow';

export function PageTabs({ isCompact }: { isCompact: boolean }): ReactElement {
  const { runEdit, updateView } = useWorkspace();
  const pageId = useWorkspaceState(({ page }) => page.id);
  const pageIds = useWorkspaceState(useShallow(({ layout }) => layout.pages.map(({ id }) => id)));
  const names = useWorkspaceState(useShallow(({ layout }) => layout.pages.map(({ name }) => name)));
  const hasMultiplePages = useHasFeature('multiplePages');
  const hasAddIcon = !useIsNarrowWindow() && hasMultiplePages;
  const showPage = (id: string | undefined): void => updateView({ pageId: id, selectedIds: [] });

  function addAndShowPage(): void {
    runEdit(addPage(pageId), { onApplied: (addedIds) => showPage(addedIds?.[0]) });
  }

  return (
    <View style={styles.row}>
      <PageChooser
        options={pageIds.map((id, index) => ({ value: id, label: names[index] ?? '' }))}
        value={pageId}
        style={styles.tabs}
        onChange={showPage}
      />
      {/* Without the room for the button or its lock badge, the page settings offer the action. */}
      {isCompact ? (
        hasAddIcon && <IconButton icon="tab-plus" label="Add page" onPress={addAndShowPage} />
      ) : (
        <ActionButton
          label="Page"
          aria-label="Add page"
          icon="plus"
          feature="multiplePages"
          style={styles.addButton}
          onPress={addAndShowPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tabs: { minWidth: 72 },
  addButton: { paddingHorizontal: 12 },
});
