import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fieldRowStyles } from '../NoteLayoutFields';
import { SideCard } from '../SideCard';
import { BillboardButtons, type BillboardViewProps } from './BillboardButtons';
import { BillboardFields } from './BillboardFields';
import { SavedMessageList } from './SavedMessageList';

export function BillboardCard(props: BillboardViewProps & { isExpanded: boolean }): ReactElement {
  const { form, isRunning, isExpanded } = props;
  return (
    <SideCard
      title="Billboard"
      note={isRunning ? 'On the pads' : 'Preview'}
      style={[styles.card, !isExpanded && styles.spread]}
    >
      <BillboardFields form={form} isExpanded={isExpanded} />
      <View style={fieldRowStyles.row}>
        <BillboardButtons form={form} isRunning={isRunning} isPrimary={isExpanded} />
      </View>
      {isExpanded && <SavedMessageList form={form} />}
    </SideCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  spread: { justifyContent: 'space-between', maxHeight: 420 },
});
