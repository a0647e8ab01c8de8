import { ActionFields } from '../actions/ActionFields';
import type { EventTypeView } from './EventTypeView';

export const actionView: EventTypeView = {
  icon: 'lightning-bolt-outline',
  valueLabel: 'Value',
  AddressFields: ActionFields,
  OptionFields: undefined,
};
