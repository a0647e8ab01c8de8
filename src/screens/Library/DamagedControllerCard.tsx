import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { palette, spacing } from '@/theme/tokens';

interface DamagedControllerCardProps {
  controllerId: string;
  width: number;
}

export function DamagedControllerCard({
  controllerId,
  width,
}: DamagedControllerCardProps): ReactElement {
  const deleteController = useAppStore('library', (state) => state.deleteController);
  const isNewer = useAppStore('library', ({ newerIds }) => newerIds.includes(controllerId));
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <OutlinedCard style={[styles.card, { width }]}>
      <IconTile icon={isNewer ? 'update' : 'file-alert-outline'} hue={palette.statusWaiting} />
      <AppText variant="button" style={styles.text}>
        {isNewer ? 'Update the app' : 'Can’t be read'}
      </AppText>
      <AppText variant="label" color={palette.textSecondary} style={styles.text}>
        {isNewer ? 'A newer version saved this controller.' : 'This controller is damaged.'}
      </AppText>
      <View style={styles.actions}>
        {!isNewer && (
          <ActionButton
            label="Restore"
            aria-label="Restore from backup"
            variant="text"
            onPress={() => navigation.navigate('Import')}
          />
        )}
        <ActionButton
          label="Delete"
          aria-label="Delete unreadable controller"
          variant="text"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete the unreadable controller?"
        message={`${isNewer ? 'It opens again after you update Faderloom.' : 'A later version of Faderloom might be able to open it.'} Deleting can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void deleteController(controllerId)}
        onCancel={() => setIsConfirming(false)}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: 6, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
  text: { textAlign: 'center' },
});
