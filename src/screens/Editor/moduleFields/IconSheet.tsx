import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { SearchField } from '@/components/fields/SearchField';
import { formStyles } from '@/components/liveForm/FieldRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { type IconName, searchIcons } from '@/components/common/iconCatalog';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, radii, spacing } from '@/theme/tokens';

/** In a narrower window, a name such as "headphones" does not fit a quarter of the sheet. */
const MIN_FOUR_COLUMN_WIDTH = 360;

interface IconSheetProps {
  value: string | undefined;
  onChange: (icon: string | undefined) => void;
  onClose: () => void;
}

export function IconSheet({ value, onChange, onClose }: IconSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const shownQuery = useDeferredValue(query);
  const icons = useMemo(() => searchIcons(shownQuery), [shownQuery]);
  const regularColumnCount = useLayoutSize().width < MIN_FOUR_COLUMN_WIDTH ? 3 : 4;
  const columnCount = useFontScale() > 1.3 ? 2 : regularColumnCount;

  function chooseIcon(icon: string | undefined): void {
    onClose();
    onChange(icon);
  }

  function renderTile(icon: IconName): ReactElement {
    const isChecked = icon === value;
    return (
      <SpringPressable
        role="radio"
        aria-label={icon}
        aria-checked={isChecked}
        style={[styles.tile, { width: `${100 / columnCount}%` }, isChecked && styles.checkedTile]}
        onPress={() => chooseIcon(icon)}
      >
        <Icon name={icon} size={30} color={isChecked ? palette.accentText : palette.textPrimary} />
        <AppText
          variant="label"
          numberOfLines={2}
          color={isChecked ? palette.accentText : palette.textTertiary}
          style={styles.name}
        >
          {icon}
        </AppText>
      </SpringPressable>
    );
  }

  return (
    <ModalSheet
      isVisible
      title="Icon"
      subtitle="Search to choose from more than 7,000"
      placement="side"
      maxWidth={420}
      isScrollable={false}
      onClose={onClose}
      footer={
        value && (
          <ActionButton
            label="Remove icon"
            style={formStyles.cell}
            onPress={() => chooseIcon(undefined)}
          />
        )
      }
    >
      <SearchField label="Search icons" value={query} onChange={setQuery} />
      <FlatList
        key={columnCount}
        role="radiogroup"
        aria-label="Icons"
        data={icons}
        numColumns={columnCount}
        keyExtractor={(icon) => icon}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color={palette.textSecondary}>
            No icon has that name. Try one English word, such as “arrow” or “note”.
          </AppText>
        }
        renderItem={({ item }) => renderTile(item)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 84,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  checkedTile: { backgroundColor: palette.accentSurface },
  name: { textAlign: 'center' },
});
