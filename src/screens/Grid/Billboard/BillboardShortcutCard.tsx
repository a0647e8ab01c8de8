import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/theme/tokens';
import { SideCard } from '../SideCard';
import type { BillboardViewProps } from './BillboardButtons';
import { BillboardPreview } from './BillboardPreview';

interface BillboardShortcutCardProps extends BillboardViewProps {
  onEdit: () => void;
}

/** The current message in one row, to start it without opening the editor. */
export function BillboardShortcutCard(props: BillboardShortcutCardProps): ReactElement {
  const { form, runningText, onEdit } = props;
  const isRunning = runningText !== undefined;
  const [text, speed, color, look] = useWatch({
    control: form.control,
    name: ['text', 'speed', 'color', 'look'],
  });
  const playAction = isRunning
    ? ({ label: 'Stop', icon: 'stop', onPress: form.stopMessage } as const)
    : ({ label: 'Start', icon: 'play', onPress: form.startMessage } as const);
  return (
    <SideCard title="Billboard" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.preview}>
          <BillboardPreview {...{ text, speed, color, look }} isAnimated={false} />
        </View>
        {text.trim() === '' && !isRunning ? (
          <ActionButton
            label="Write"
            icon="pencil-outline"
            style={styles.button}
            onPress={onEdit}
          />
        ) : (
          <>
            <ActionButton {...playAction} variant="tonal" style={styles.button} />
            <IconButton icon="pencil-outline" label="Edit the message" onPress={onEdit} />
          </>
        )}
      </View>
    </SideCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  preview: { width: 130, marginRight: spacing.xs },
  button: { flex: 1 },
});
