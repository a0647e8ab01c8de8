import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import type { ControllerDocument, ControllerPage } from '@/core/document/documentSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, radii, spacing } from '@/theme/tokens';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';

/** A tall page is fitted into a square, so that it leaves room for the texts. */
const MIN_PREVIEW_ASPECT_RATIO = 1;

interface ModuleHelpCardProps {
  document: ControllerDocument;
  /** A page of `document` with only the modules that have help text. */
  helpPage: ControllerPage;
}

function ModuleHelp({ module }: { module: ControlModule }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.colorMark, { backgroundColor: module.color }]} />
      <View style={styles.texts}>
        <AppText variant="button">
          {getModuleName(module)}
          <AppText variant="label" color={palette.textTertiary}>
            {`  ${getModuleDefinition(module.kind).name}`}
          </AppText>
        </AppText>
        <AppText selectable color={palette.textSecondary}>
          {module.helpText}
        </AppText>
      </View>
    </View>
  );
}

/** The help texts of one page, with a picture in which the reader finds their controls. */
export function ModuleHelpCard({ document, helpPage }: ModuleHelpCardProps): ReactElement {
  const { id, width, height, modules } = helpPage;
  const isWide = useLayoutSize().sizeClass !== 'compactPortrait';
  const pageIndex = document.pages.findIndex((page) => page.id === id);
  const aspectRatio = Math.max(MIN_PREVIEW_ASPECT_RATIO, width / height);
  return (
    <OutlinedCard style={[styles.stack, isWide && styles.columns]}>
      <View style={[styles.backdrop, isWide && styles.column]}>
        <View style={{ aspectRatio }}>
          <DocumentPreview document={document} pageIndex={pageIndex} />
        </View>
      </View>
      <View style={[styles.stack, isWide && styles.column]}>
        {modules.map((module) => (
          <ModuleHelp key={module.id} module={module} />
        ))}
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
  backdrop: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.surfaceSunken,
  },
  row: { flexDirection: 'row', gap: 12 },
  colorMark: { width: 4, borderRadius: 2 },
  texts: { flex: 1, gap: spacing.xs },
});
