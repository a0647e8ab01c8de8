import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { SearchField } from '@/components/fields/SearchField';
import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import type { ReportGroup } from '@/core/importers/importReport';
import { palette, radii, spacing } from '@/theme/tokens';

interface ReportSheetProps {
  groups: readonly ReportGroup[];
  describeGroup: (group: ReportGroup) => string;
  onClose: () => void;
}

/** Every name under its reason. The list is virtualized, because a layout can have thousands. */
export function ReportSheet({ groups, describeGroup, onClose }: ReportSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(() => {
    const matchesQuery = createSearchMatcher(deferredQuery);
    return groups
      .map((group) => {
        const names = matchesQuery(group.reason) ? group.names : group.names.filter(matchesQuery);
        return { ...group, names, key: group.category + group.reason, data: names };
      })
      .filter(({ data }) => data.length > 0);
  }, [groups, deferredQuery]);

  return (
    <ModalSheet
      isVisible
      title="Import report"
      maxWidth={640}
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField label="Search the report" value={query} onChange={setQuery} />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={24}
        keyExtractor={(_, index) => String(index)}
        renderSectionHeader={({ section }) => (
          <View style={styles.header}>
            <AppText variant="button" role="heading">
              {describeGroup(section)}
            </AppText>
            <AppText color={palette.textSecondary}>{section.reason}</AppText>
          </View>
        )}
        renderItem={({ item }) => <AppText style={styles.name}>{item}</AppText>}
        ListEmptyComponent={
          <AppText color={palette.textSecondary} style={styles.name}>
            Nothing in the report matches. Try fewer words.
          </AppText>
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    padding: 12,
    marginVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.surfaceControl,
  },
  name: { paddingHorizontal: 12, paddingVertical: spacing.sm },
});
