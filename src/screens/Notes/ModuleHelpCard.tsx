import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { OutlinedCard } from '../../components/common/OutlinedCard';
import type { ControlModule } from '../../core/controller/moduleSchema';
import { getModuleName, MODULE_KIND_NAMES } from '../../core/controller/moduleNames';
import { palette, spacing } from '../../theme/tokens';

export function ModuleHelpCard({ modules }: { modules: readonly ControlModule[] }): ReactElement {
  return (
    <OutlinedCard style={styles.card}>
      {modules.map((module) => (
        <View key={module.id} style={styles.row}>
          <View style={[styles.colorMark, { backgroundColor: module.color }]} />
          <View style={styles.texts}>
            <AppText variant="button">
              {getModuleName(module)}
              <AppText variant="label" color={palette.textTertiary}>
                {`  ${MODULE_KIND_NAMES[module.kind]}`}
              </AppText>
            </AppText>
            <AppText selectable color={palette.textSecondary}>
              {module.helpText}
            </AppText>
          </View>
        </View>
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: 12 },
  colorMark: { width: 4, borderRadius: 2 },
  texts: { flex: 1, gap: spacing.xs },
});
