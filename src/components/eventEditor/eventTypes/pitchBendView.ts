import type { EventTypeView } from './EventTypeView';
import { ChannelRow } from './sharedFields';

export const pitchBendView: EventTypeView = {
  icon: 'swap-vertical',
  valueLabel: 'Value',
  AddressFields: ChannelRow,
  OptionFields: undefined,
};
