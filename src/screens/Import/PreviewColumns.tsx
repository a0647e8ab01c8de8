import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { cardStyles } from '@/components/common/OutlinedCard';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import {
  DocumentPreview,
  type DocumentPreviewProps,
} from '@/components/ControllerThumbnail/DocumentPreview';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import { countContent } from '@/core/document/countContent';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';
import { describeContent } from './describeContent';

const MIN_TWO_COLUMN_WIDTH = 780;
/** The header, the page tabs and the caption, on a phone in landscape. */
const SHORT_CHROME_HEIGHT = 180;

interface PreviewColumnsProps {
  document: ControllerDocument;
  readImage?: DocumentPreviewProps['readImage'];
  /** Dims the picture while it does not match what is chosen. */
  isOutdated?: boolean;
  /** Shown below the picture, or last in a narrow window. */
  details?: ReactNode;
  /** Shown beside the picture, or below it in a narrow window. */
  children: ReactNode;
}

export function PreviewColumns({
  document,
  readImage,
  isOutdated = false,
  details,
  children,
}: PreviewColumnsProps): ReactElement {
  const { width, height, sizeClass } = useLayoutSize();
  const pictureSize =
    sizeClass === 'compactLandscape'
      ? { height: height - SHORT_CHROME_HEIGHT }
      : { aspectRatio: 1.5 };
  const columnScale = useColumnScale();
  const hasTwoColumns = width > height && width >= MIN_TWO_COLUMN_WIDTH * columnScale;
  const { name, type } = document.controller;
  const [chosenIndex, setChosenIndex] = useState<number>();
  const firstIndex = Math.max(
    0,
    document.pages.findIndex((page) => page.modules.length > 0)
  );
  const pageIndex =
    chosenIndex !== undefined && chosenIndex < document.pages.length ? chosenIndex : firstIndex;
  return (
    <View style={[styles.columns, hasTwoColumns && styles.row]}>
      <View style={[styles.columns, hasTwoColumns && styles.wideColumn]}>
        <View style={[cardStyles.outline, styles.card]}>
          <View style={[styles.picture, pictureSize, isOutdated && styles.outdated]}>
            <DocumentPreview document={document} readImage={readImage} pageIndex={pageIndex} />
          </View>
          {document.pages.length > 1 && (
            <ScrollView horizontal contentContainerStyle={styles.pageTabs}>
              <SegmentedControl
                label="Previewed page"
                options={document.pages.map((page, index) => ({ value: index, label: page.name }))}
                value={pageIndex}
                onChange={setChosenIndex}
                style={styles.pageTrack}
              />
            </ScrollView>
          )}
          <ListRow
            icon={CONTROLLER_TYPE_VIEWS[type].icon}
            title={name}
            subtitle={describeContent(document.controller, countContent(document))}
            style={styles.caption}
          />
        </View>
        {hasTwoColumns && details}
      </View>
      <View style={[styles.columns, hasTwoColumns && styles.narrowColumn]}>
        {children}
        {!hasTwoColumns && details}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  card: { overflow: 'hidden' },
  picture: { padding: spacing.sm, backgroundColor: palette.surfaceSunken },
  outdated: { opacity: 0.35 },
  pageTabs: { flexGrow: 1, padding: spacing.sm, paddingBottom: 0 },
  pageTrack: { flexGrow: 1 },
  wideColumn: { flex: 3 },
  narrowColumn: { flex: 2 },
  caption: { paddingHorizontal: spacing.md },
});
