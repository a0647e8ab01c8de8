import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import type { IconName } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { MenuSheet } from '../../../components/common/MenuSheet';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { palette } from '../../../theme/tokens';
import { useEditorSession } from '../editorSession';
import { useSelectionActions } from '../useSelectionActions';
import { RowDialog } from './RowDialog';

interface InspectorHeaderProps {
  icon: IconName;
  hue?: string;
  title: string;
  subtitle: string;
}

function SelectionButtons({ title }: { title: string }): ReactElement {
  const { selectedModules } = useEditorSession();
  const actions = useSelectionActions();
  const isRegular = useLayoutSize().sizeClass === 'regular';
  const [openSheet, setOpenSheet] = useState<'menu' | 'row'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const [single] = selectedModules.length === 1 ? selectedModules : [];
  return (
    <>
      {isRegular && (
        <IconButton
          icon="content-duplicate"
          label="Duplicate"
          variant="plain"
          onPress={actions.duplicateSelection}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        variant="plain"
        onPress={actions.deleteSelection}
      />
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        variant="plain"
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={title}
        onClose={closeSheet}
        items={[
          single !== undefined && {
            label: 'Make a row',
            description: 'Repeats it with ascending numbers',
            icon: 'view-column-outline',
            onSelect: () => setOpenSheet('row'),
          },
          selectedModules.some((module) => module.kind === 'panel') && {
            label: 'Select with contents',
            description: 'To color or delete the panel with everything on it',
            icon: 'select-group',
            onSelect: actions.selectContents,
          },
          { label: 'Duplicate', icon: 'content-duplicate', onSelect: actions.duplicateSelection },
          { label: 'Copy', icon: 'content-copy', onSelect: actions.copySelection },
          { label: 'Cut', icon: 'content-cut', onSelect: actions.cutSelection },
          {
            label: 'Bring to front',
            icon: 'arrange-bring-to-front',
            onSelect: () => actions.restackSelection('front'),
          },
          {
            label: 'Send to back',
            icon: 'arrange-send-to-back',
            onSelect: () => actions.restackSelection('back'),
          },
        ]}
      />
      {openSheet === 'row' && single && <RowDialog module={single} onClose={closeSheet} />}
    </>
  );
}

export function InspectorHeader({
  icon,
  hue,
  title,
  subtitle,
}: InspectorHeaderProps): ReactElement {
  const { selectedModules, updateView } = useEditorSession();
  const isSheet = useLayoutSize().sizeClass !== 'regular';
  return (
    <View style={styles.header}>
      <IconTile icon={icon} hue={hue} />
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="label" color={palette.textTertiary} numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {selectedModules.length > 0 && <SelectionButtons title={title} />}
      {isSheet && (
        <IconButton
          icon="close"
          label="Close the inspector"
          variant="plain"
          onPress={() => updateView({ selectedIds: [], isMultiSelect: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 6,
    paddingTop: 12,
    paddingBottom: 8,
  },
  titles: { flex: 1, marginLeft: 10, gap: 1 },
});
