import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { OutlinedCard } from '../../components/common/OutlinedCard';
import { DocumentPreview } from '../../components/ControllerThumbnail/DocumentPreview';
import type { ControllerDocument, ControllerPage } from '../../core/controller/documentSchema';
import { getModuleName, MODULE_KIND_NAMES } from '../../core/controller/moduleNames';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { palette, radii, spacing } from '../../theme/tokens';

const MAX_PREVIEW_HEIGHT = 280;
const MAX_PREVIEW_WINDOW_RATIO = 0.35;

interface ModuleHelpCardProps {
  document: ControllerDocument;
  /** A page of `document` with only the modules that have help text. */
  helpPage: ControllerPage;
}

/** The help texts of one page, below a picture in which the reader finds their controls. */
export function ModuleHelpCard({ document, helpPage }: ModuleHelpCardProps): ReactElement {
  const { id, width, height, modules } = helpPage;
  const maxHeight = Math.min(MAX_PREVIEW_HEIGHT, useLayoutSize().height * MAX_PREVIEW_WINDOW_RATIO);
  const pageIndex = document.pages.findIndex((page) => page.id === id);
  return (
    <OutlinedCard style={styles.card}>
      <View style={styles.backdrop}>
        <View
          style={{
            width: '100%',
            maxWidth: (maxHeight * width) / height,
            aspectRatio: width / height,
          }}
        >
          <DocumentPreview document={document} pageIndex={pageIndex} />
        </View>
      </View>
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
  backdrop: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.surfaceSunken,
  },
  row: { flexDirection: 'row', gap: 12 },
  colorMark: { width: 4, borderRadius: 2 },
  texts: { flex: 1, gap: spacing.xs },
});
