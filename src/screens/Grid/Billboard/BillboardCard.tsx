import type { ReactElement } from 'react';

import { FieldRow } from '@/components/liveForm/FieldRow';
import { SideCard } from '../SideCard';
import { BillboardButtons, type BillboardViewProps, useIsDraftRunning } from './BillboardButtons';
import { BillboardFields } from './BillboardFields';
import { SavedMessageList } from './SavedMessageList';

export function BillboardCard(props: BillboardViewProps): ReactElement {
  const isDraftRunning = useIsDraftRunning(props);
  return (
    <SideCard title="Billboard" note={isDraftRunning ? 'On the pads' : 'Preview'}>
      <BillboardFields form={props.form} />
      <FieldRow>
        <BillboardButtons {...props} />
      </FieldRow>
      <SavedMessageList form={props.form} />
    </SideCard>
  );
}
