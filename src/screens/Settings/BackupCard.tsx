import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { PercentProgressBar } from '@/components/common/PercentProgressBar';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useControllerSharing } from '@/hooks/controller/useControllerSharing';
import { palette, spacing } from '@/theme/tokens';

export function BackupCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const navigation = useAppNavigation();
  const { backUpLibrary, exportPercent, cancelExport } = useControllerSharing();
  const isLibraryEmpty = useAppStore('library', ({ entries }) => entries.length === 0);
  // Otherwise the share sheet could open over a controller that is being played.
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  return (
    <OutlinedCard title="Backup" icon="archive-outline" style={style}>
      {exportPercent === undefined ? (
        <ListRow
          title="Back up library"
          subtitle={
            isLibraryEmpty ? 'Create a controller first' : 'Save every controller in one file'
          }
          titleColor={isLibraryEmpty ? palette.textSecondary : undefined}
          hasDivider
          onPress={isLibraryEmpty ? undefined : () => void backUpLibrary()}
        />
      ) : (
        <View style={styles.progress}>
          <ListRow
            title={`Backing up… ${exportPercent}%`}
            subtitle="Stay on this screen"
            hasDivider
            trailing={<ActionButton label="Cancel" onPress={cancelExport} />}
          />
          <PercentProgressBar label="Backup progress" percent={exportPercent} />
        </View>
      )}
      <ListRow
        title="Restore from backup"
        subtitle="Add the controllers of a backup file to your library"
        hasDivider
        onPress={() => navigation.navigate('Import')}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ progress: { paddingBottom: spacing.md } });
