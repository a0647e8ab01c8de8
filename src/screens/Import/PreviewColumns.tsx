import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/common/ListRow';
import { cardStyles } from '../../components/common/OutlinedCard';
import { DocumentPreview } from '../../components/ControllerThumbnail/DocumentPreview';
import { CONTROLLER_TYPE_ICONS } from '../../components/controllerTypes';
import type { ControllerDocument } from '../../core/controller/documentSchema';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { palette, spacing } from '../../theme/tokens';
import { describeDocument } from './describeDocument';

const TWO_COLUMN_WIDTH = 840;

interface PreviewColumnsProps {
  document: ControllerDocument;
  images?: Record<string, string>;
  /** Shown beside the picture, or below it in a narrow window. */
  children: ReactNode;
}

export function PreviewColumns({ document, images, children }: PreviewColumnsProps): ReactElement {
  const hasTwoColumns = useLayoutSize().width >= TWO_COLUMN_WIDTH;
  const { name, type } = document.controller;
  return (
    <View style={[styles.columns, hasTwoColumns && styles.row]}>
      <View style={[cardStyles.outline, styles.card, hasTwoColumns && styles.wideColumn]}>
        <View style={styles.picture}>
          <DocumentPreview document={document} images={images} />
        </View>
        <ListRow
          icon={CONTROLLER_TYPE_ICONS[type]}
          title={name}
          subtitle={describeDocument(document)}
          style={styles.caption}
        />
      </View>
      <View style={[styles.columns, hasTwoColumns && styles.narrowColumn]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  card: { overflow: 'hidden' },
  picture: { aspectRatio: 1.5, padding: spacing.sm, backgroundColor: palette.surfaceSunken },
  wideColumn: { flex: 3 },
  narrowColumn: { flex: 2 },
  caption: { paddingHorizontal: spacing.md },
});
