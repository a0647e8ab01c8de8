import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconGlyphName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { fontScaleLimits, palette, sizes } from '@/theme/tokens';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { NO_SELECTION } from '../workspaceStore';
import { SelectionButtons } from './selection/SelectionButtons';

interface InspectorHeaderProps {
  icon: IconGlyphName;
  hue?: string;
  title: string;
  subtitle: string;
}

export const InspectorHeader = memo(function InspectorHeader({
  icon,
  hue,
  title,
  subtitle,
}: InspectorHeaderProps): ReactElement {
  const { updateView } = useWorkspace();
  const hasSelection = useWorkspaceState(({ selectedModules }) => selectedModules.length > 0);
  const isSheet = useLayoutSize().sizeClass !== 'regular';
  return (
    <View style={styles.header}>
      <IconTile icon={icon} hue={hue} />
      <View style={styles.titles}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {title}
        </AppText>
        <AppText
          variant="label"
          color={palette.textTertiary}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {subtitle}
        </AppText>
      </View>
      {hasSelection && <SelectionButtons />}
      {isSheet && (
        <IconButton
          icon="close"
          label="Close the inspector"
          variant="plain"
          onPress={() => updateView(NO_SELECTION)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 6,
    paddingTop: 12,
    paddingBottom: 8,
  },
  // As high as the buttons, so that the header keeps its height without a selection.
  titles: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginLeft: 10,
    marginRight: 6,
    gap: 1,
  },
});
