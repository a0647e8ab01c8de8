import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldRow } from '@/components/liveForm/FieldRow';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SideCard } from '../SideCard';
import { BillboardButtons, type BillboardViewProps, useIsDraftRunning } from './BillboardButtons';
import { BillboardFields } from './BillboardFields';
import { SavedMessageList } from './SavedMessageList';

/** From this window height, the saved messages fit below the other cards. */
const MIN_SAVED_LIST_HEIGHT = 940;

export function BillboardCard(props: BillboardViewProps & { isExpanded: boolean }): ReactElement {
  const { form, runningText, isExpanded } = props;
  const isDraftRunning = useIsDraftRunning(props);
  const { height } = useLayoutSize();
  const showsSaved = isExpanded || height >= MIN_SAVED_LIST_HEIGHT;
  return (
    <SideCard
      title="Billboard"
      note={isDraftRunning ? 'On the pads' : 'Preview'}
      style={!showsSaved && styles.spread}
    >
      <BillboardFields form={form} isExpanded={isExpanded} />
      <FieldRow>
        <BillboardButtons form={form} runningText={runningText} isPrimary={isExpanded} />
      </FieldRow>
      {showsSaved && <SavedMessageList form={form} />}
    </SideCard>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
});
