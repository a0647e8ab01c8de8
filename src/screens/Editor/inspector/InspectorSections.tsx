import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formStyles } from '@/components/liveForm/FieldRow';
import { spacing } from '@/theme/tokens';

interface InspectorSectionsProps {
  first: ReactNode;
  second: ReactNode;
  /** Otherwise `second` lies below `first`. */
  isSideBySide: boolean;
}

export function InspectorSections({
  first,
  second,
  isSideBySide,
}: InspectorSectionsProps): ReactElement {
  const sectionStyle = [formStyles.column, isSideBySide && formStyles.cell];
  return (
    <View style={isSideBySide ? styles.row : formStyles.column}>
      <View style={sectionStyle}>{first}</View>
      <View style={sectionStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xl } });
