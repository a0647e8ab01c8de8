import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldRow } from '../../../components/liveForm/FieldRow';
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
      style={!isExpanded && styles.spread}
    >
      <BillboardFields form={form} isExpanded={isExpanded} />
      <FieldRow>
        <BillboardButtons form={form} isRunning={isRunning} isPrimary={isExpanded} />
      </FieldRow>
      {isExpanded && <SavedMessageList form={form} />}
    </SideCard>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', maxHeight: 420 },
});
