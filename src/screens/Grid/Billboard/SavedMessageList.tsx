import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import type { LabeledAction } from '@/theme/noticeTones';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SpringPressable } from '@/components/common/SpringPressable';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import { MAX_BILLBOARD_MESSAGES } from '@/core/document/gridStateSchema';
import { palette, sizes, spacing } from '@/theme/tokens';
import type { BillboardForm } from './useBillboardForm';

function RecoveryRow({ text, ...action }: LabeledAction & { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color={palette.textSecondary} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <ActionButton {...action} variant="text" />
    </View>
  );
}

export function SavedMessageList({ form }: { form: BillboardForm }): ReactElement {
  const { isLocked, isEditable } = useSurfacePane();
  const canChange = isEditable && !isLocked;
  const { saved, editedId, replacedDraft } = form;
  const saveButtons = (
    <View style={styles.buttons}>
      {editedId !== undefined && (
        <ActionButton label="Save as new" variant="text" onPress={form.saveNewMessage} />
      )}
      <ActionButton
        label="Save"
        aria-label="Save message"
        icon={editedId === undefined ? 'plus' : 'check'}
        variant="text"
        onPress={form.saveMessage}
      />
    </View>
  );
  return (
    <View>
      <SectionHeader title="Saved" accessory={canChange && saveButtons} />
      {saved.isSaveRefused && (
        <NoticeBanner
          tone="warning"
          message={`You can save ${MAX_BILLBOARD_MESSAGES} messages. Delete one first.`}
        />
      )}
      {saved.messages.length === 0 && (
        <AppText variant="label" color={palette.textSecondary}>
          Save a message to show it again with one tap.
        </AppText>
      )}
      {saved.messages.map((message) => (
        <View key={message.id} style={styles.row}>
          <SpringPressable
            aria-label={`Edit ${message.text}`}
            style={styles.message}
            onPress={() => form.editMessage(message)}
          >
            <View style={[styles.swatch, { backgroundColor: message.color }]} />
            <View style={styles.text}>
              <AppText variant="button" numberOfLines={1}>
                {message.text}
              </AppText>
              {message.id === editedId && (
                <AppText variant="label" color={palette.accent}>
                  Editing
                </AppText>
              )}
            </View>
          </SpringPressable>
          <IconButton
            icon="play"
            label={`Show ${message.text}`}
            variant="plain"
            onPress={() => form.playMessage(message)}
          />
          {canChange && (
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${message.text}`}
              variant="plain"
              isDestructive
              onPress={() => saved.deleteMessage(message)}
            />
          )}
        </View>
      ))}
      {canChange && saved.deletedMessage && (
        <RecoveryRow
          text={`Deleted “${saved.deletedMessage.text}”`}
          label="Undo"
          onPress={saved.undoDeletion}
        />
      )}
      {replacedDraft && (
        <RecoveryRow
          text={`Unsaved “${replacedDraft.text}”`}
          label="Restore"
          onPress={form.restoreDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
  },
  message: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  text: { flex: 1 },
});
