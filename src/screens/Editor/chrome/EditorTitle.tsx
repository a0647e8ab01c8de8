import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { RenameControllerDialog } from '@/components/RenameControllerDialog';
import { useAppStore } from '@/hooks/useAppContext';
import { palette, sizes, spacing } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';

/** Two lines must fit the bar. */
const TITLE_FONT_SCALE = 1.15;

const STATUSES = {
  saved: { text: 'Saved', icon: 'check', color: palette.textSecondary },
  draft: { text: 'Draft', icon: 'pencil-outline', color: palette.accentText },
  failed: { text: 'Not saved', icon: 'alert-circle-outline', color: palette.textError },
} as const;

/** The controller's name above the state of its draft. A tap renames the controller. */
export function EditorTitle({ fillsBar }: { fillsBar: boolean }): ReactElement {
  const { controllerId } = useWorkspace();
  const name = useWorkspaceState(({ document }) => document.controller.name);
  const hasUnsavedChanges = useWorkspaceState((state) => state.hasUnsavedChanges);
  const [isRenaming, setIsRenaming] = useState(false);
  const hasWriteFailed = useAppStore('storage', ({ writeFailure }) => writeFailure !== undefined);
  const { text, icon, color } =
    STATUSES[hasWriteFailed ? 'failed' : hasUnsavedChanges ? 'draft' : 'saved'];
  return (
    <>
      <SpringPressable
        aria-label={`${name}, ${text}`}
        accessibilityHint="Renames the controller"
        style={[styles.title, fillsBar ? styles.filling : styles.limited]}
        onPress={() => setIsRenaming(true)}
      >
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={TITLE_FONT_SCALE}
          style={fillsBar && styles.compactName}
        >
          {name}
        </AppText>
        <View style={styles.status}>
          <Icon name={icon} size={13} color={color} />
          <AppText variant="label" color={color} maxFontSizeMultiplier={TITLE_FONT_SCALE}>
            {text}
          </AppText>
        </View>
      </SpringPressable>
      {isRenaming && (
        <RenameControllerDialog
          controllerId={controllerId}
          name={name}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  limited: { maxWidth: '20%', marginLeft: spacing.xs, marginRight: spacing.sm },
  filling: { flex: 1 },
  compactName: { fontSize: 15 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
