import type { ReactElement } from 'react';

import { ModalSheet } from '@/components/sheets/ModalSheet';
import { BillboardButtons, type BillboardViewProps } from './BillboardButtons';
import { BillboardFields } from './BillboardFields';
import { SavedMessageList } from './SavedMessageList';

interface BillboardSheetProps extends BillboardViewProps {
  isVisible: boolean;
  onClose: () => void;
}

export function BillboardSheet({ form, runningText, ...sheet }: BillboardSheetProps): ReactElement {
  return (
    <ModalSheet
      {...sheet}
      title="Billboard"
      placement="side"
      footer={<BillboardButtons form={form} runningText={runningText} />}
    >
      <BillboardFields form={form} />
      <SavedMessageList form={form} />
    </ModalSheet>
  );
}
