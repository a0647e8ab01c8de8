import type { ComponentType, ReactNode } from 'react';

import type { IconGlyphName } from '@/components/common/Icon';
import type { EventFieldsProps } from '../eventEditorScope';

export interface AddressFieldsProps extends EventFieldsProps {
  /** For the types that Learn recognizes. */
  learnButton: ReactNode;
}

/** Everything in the UI that depends on an event's type. */
export interface EventTypeView {
  icon: IconGlyphName;
  /** The label of the fixed value. */
  valueLabel: string;
  /** The fields that say which message the event is. */
  AddressFields: ComponentType<AddressFieldsProps>;
  /** The type's own fields behind "Options". */
  OptionFields: ComponentType<EventFieldsProps> | undefined;
}
