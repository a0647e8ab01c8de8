import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SpringPressable } from '@/components/common/SpringPressable';
import { useSurfaceSession } from '@/components/surfaceFrame/useSurfaceSession';
import { MAX_BILLBOARD_MESSAGES } from '@/core/document/gridStateSchema';
import { palette, sizes, spacing } from '@/theme/tokens';
import type { BillboardForm } from './useBillboardForm';

export function SavedMessageList({ form }: { form: BillboardForm }): ReactElement {
  const { isLocked, isEditable } = useSurfaceSession();
  const canChange = isEditable && !isLocked;
  const saveButton = (
    <ActionButton
      label="Save"
      aria-label="Save message"
      icon="plus"
      variant="text"
      onPress={form.saveMessage}
    />
  );
  return (
    <View>
      <SectionHeader title="Saved" accessory={canChange && saveButton} />
      {form.isSaveRefused && (
        <NoticeBanner
          tone="warning"
          message={`You can save ${MAX_BILLBOARD_MESSAGES} messages. Delete one first.`}
        />
      )}
      {form.savedMessages.length === 0 && (
        <AppText variant="label" color={palette.textSecondary}>
          Save a message to show it again with one tap.
        </AppText>
      )}
      {form.savedMessages.map((message) => (
        <View key={message.id} style={styles.row}>
          <SpringPressable
            aria-label={`Edit ${message.text}`}
            style={styles.message}
            onPress={() => form.loadMessage(message)}
          >
            <View style={[styles.swatch, { backgroundColor: message.color }]} />
            <AppText variant="button" numberOfLines={1} style={styles.text}>
              {message.text}
            </AppText>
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
              onPress={() => form.deleteMessage(message)}
            />
          )}
        </View>
      ))}
      {canChange && form.deletedMessage && (
        <View style={styles.row}>
          <AppText color={palette.textSecondary} numberOfLines={1} style={styles.text}>
            Deleted “{form.deletedMessage.text}”
          </AppText>
          <ActionButton label="Undo" variant="text" onPress={form.undoDeletion} />
        </View>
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
  swatch: { width: 12, height: 12, borderRadius: 3 },
  text: { flex: 1 },
});
