import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { PickerSheet } from '@/components/fields/PickerSheet';
import { palette, radii, spacing } from '@/theme/tokens';
import { ToolbarPressable } from './ToolbarPressable';
import { ToolbarTabs } from './ToolbarTabs';

/** More pages than this are chosen from a list. */
export const MAX_PAGE_TAB_COUNT = 12;
export const PAGE_LIST_BUTTON_WIDTH = 280;

interface PageChooserProps {
  options: readonly ChoiceOption<string>[];
  value: string;
  onChange: (pageId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** The page tabs, or with many pages a button that opens a searchable list. */
export function PageChooser(props: PageChooserProps): ReactElement {
  const { options, value, onChange, style } = props;
  const [isListOpen, setIsListOpen] = useState(false);
  if (options.length <= MAX_PAGE_TAB_COUNT) return <ToolbarTabs label="Pages" {...props} />;
  const index = options.findIndex((option) => option.value === value);
  const name = options[index]?.label ?? '';
  return (
    <>
      <ToolbarPressable
        label={`Page: ${name}`}
        style={[styles.button, style]}
        onPress={() => setIsListOpen(true)}
      >
        <Icon name="magnify" size={18} color={palette.textSecondary} />
        <AppText variant="button" color={palette.accentText} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="label" color={palette.textSecondary} numberOfLines={1}>
          {`${index + 1} / ${options.length}`}
        </AppText>
      </ToolbarPressable>
      {isListOpen && (
        <PickerSheet
          title="Pages"
          {...{ options, value, onChange }}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: PAGE_LIST_BUTTON_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  name: { flex: 1 },
});
