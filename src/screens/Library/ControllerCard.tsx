import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { LockBadge } from '@/components/common/LockBadge';
import { PREVIEW_ASPECT_RATIO, PreviewCard } from '@/components/common/PreviewCard';
import { StatusDot } from '@/components/common/StatusDot';
import { ControllerThumbnail } from '@/components/ControllerThumbnail/ControllerThumbnail';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import { listLockedFeatures } from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColumnScale, useFontScale } from '@/hooks/window/useFontScale';
import { useConnectionSummary } from '@/hooks/connections/usePorts';
import type { LibraryEntry } from '@/stores/libraryEntry';
import { fontFamilies, fontScaleLimits, palette, sizes, spacing } from '@/theme/tokens';
import { describeController } from './selectEntries';
import { useHasUnsavedDraft } from './useHasUnsavedDraft';

interface ControllerCardProps {
  entry: LibraryEntry;
  width: number;
  isCompact: boolean;
  onOpenMenu: (controllerId: string) => void;
}

const TITLE_ROW_HEIGHT = 58;

export const ControllerCard = memo(function ControllerCard({
  entry,
  width,
  isCompact,
  onOpenMenu,
}: ControllerCardProps): ReactElement {
  const { controller } = entry;
  const navigation = useAppNavigation();
  const connection = useConnectionSummary(controller);
  const blockingFeature = useAppStore(
    'plan',
    ({ plan }) => listLockedFeatures(plan, entry.requiredFeatures)[0]
  );
  const hasUnsavedDraft = useHasUnsavedDraft(controller.id);
  const typeIcon = CONTROLLER_TYPE_VIEWS[controller.type].icon;
  const description = describeController(controller);
  const isLost = connection.status === 'lost';
  // The dot's color must not be the only sign of a lost port.
  const compactDetail = isLost ? connection.text : CONTROLLER_TYPES[controller.type].name;
  const hintParts = [
    description,
    connection.text,
    blockingFeature && 'play only',
    hasUnsavedDraft && 'unsaved changes',
  ];
  const numberOfLines = useFontScale() > 1 ? 2 : 1;
  const titleRowHeight = TITLE_ROW_HEIGHT * useColumnScale();
  const menuButtonTop = width / PREVIEW_ASPECT_RATIO + (titleRowHeight - sizes.touchTarget) / 2;
  const detailProps = { numberOfLines, variant: 'label', color: palette.textSecondary } as const;
  const badgeProps = { ...detailProps, maxFontSizeMultiplier: fontScaleLimits.chrome };
  const playOnlyBadge = blockingFeature && (
    <View style={[styles.badge, isCompact && styles.floatingBadge]}>
      <AppText {...badgeProps}>Play only</AppText>
      <LockBadge feature={blockingFeature} />
    </View>
  );

  return (
    <View style={[styles.container, { width }]}>
      <PreviewCard
        aria-label={controller.name}
        accessibilityHint={hintParts.filter(Boolean).join(', ')}
        preview={<ControllerThumbnail controller={controller} />}
        onPress={() => navigation.navigate('Surface', { controllerId: controller.id })}
        onLongPress={() => onOpenMenu(controller.id)}
      >
        <View
          style={[
            styles.titleRow,
            isCompact && styles.compactTitleRow,
            { minHeight: titleRowHeight },
          ]}
        >
          {!isCompact && <IconTile icon={typeIcon} />}
          <View style={styles.texts}>
            <AppText
              numberOfLines={numberOfLines}
              style={[styles.name, isCompact && styles.compactName]}
            >
              {controller.name}
            </AppText>
            <View style={styles.detailRow}>
              {isCompact && <Icon name={typeIcon} size={14} color={palette.textSecondary} />}
              <AppText {...detailProps} style={styles.detail}>
                {isCompact ? compactDetail : description}
              </AppText>
              {isCompact && <StatusDot status={connection.status} label={connection.text} />}
            </View>
          </View>
        </View>
        {!isCompact && (
          <View style={styles.statusRow}>
            <StatusDot status={connection.status} />
            <AppText
              {...detailProps}
              color={isLost ? palette.textError : palette.textSecondary}
              style={styles.detail}
            >
              {connection.text}
            </AppText>
            {playOnlyBadge}
          </View>
        )}
        {isCompact && playOnlyBadge}
        {hasUnsavedDraft && !blockingFeature && (
          <View style={[styles.badge, styles.floatingBadge, styles.draftBadge]}>
            <Icon name="pencil" size={14} color={palette.accentText} />
            <AppText {...badgeProps} color={palette.accentText}>
              Unsaved
            </AppText>
          </View>
        )}
      </PreviewCard>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${controller.name}`}
        variant="plain"
        style={[styles.menuButton, { top: menuButtonTop }]}
        onPress={() => onOpenMenu(controller.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start' },
  titleRow: {
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: sizes.touchTarget,
  },
  compactTitleRow: { paddingRight: 34 },
  texts: { flex: 1, gap: 1 },
  name: { fontFamily: fontFamilies.bold, fontSize: 16 },
  compactName: { fontSize: 14 },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detail: { flexShrink: 1 },
  statusRow: {
    minHeight: 38,
    paddingVertical: spacing.sm,
    marginHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
  },
  badge: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 6 },
  floatingBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    paddingLeft: spacing.sm,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  draftBadge: { paddingRight: spacing.sm },
  menuButton: { position: 'absolute', right: 0 },
});
