import { clamp } from '@/core/common/math';
import type { CreateId } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { MAX_HELP_TEXT_LENGTH } from '@/core/common/limits';
import type { ControlModule, ModuleKind } from '@/core/moduleKinds/moduleSchema';
import { MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { ImportOptions } from '../importSource';
import { cleanText } from '../importText';
import type { ChartParameter, ParameterAddress } from './chartParameter';
import { type NamedValue, parseNamedValues } from './namedValues';

const MAX_STEPPER_POSITIONS = 24;
const FIRST_CHANNEL_MODE_CC = 120;
const LOCAL_CONTROL_CC = 122;
const CHANNEL_MODE_NAME = /all .*off|reset|omni|mono|poly|local/i;
const SWITCH_NAME = /\bon\W+off\b|\b(mute|solo)$/i;
const NO_HELP_TEXT = 'The Essential version has no help text.';

interface ControlShape {
  kind: ModuleKind;
  fields: Partial<ControlModule>;
  eventFields?: Partial<ControlEvent>;
  /** For the user: what the Essential version leaves out. */
  adjustment?: string;
}

export interface ParameterControl {
  module: ControlModule;
  adjustments: string[];
}

function createCommandShape(value: number): ControlShape {
  return {
    kind: 'button',
    fields: {},
    eventFields: { trigger: 'press', valueMode: 'fixed', fixedValue: value, receives: false },
  };
}

function createToggleShape(min: number, max: number, isOn: boolean): ControlShape {
  return {
    kind: 'button',
    fields: { buttonMode: 'toggle', min, max, defaultValues: [isOn ? max : min] },
  };
}

function createSelectorShape(
  positions: readonly NamedValue[],
  { defaultValue = 0 }: ParameterAddress,
  isEssential: boolean
): ControlShape {
  const min = positions[0]?.min ?? 0;
  const max = positions.at(-1)?.max ?? MAX_7_BIT;
  const labels = positions.map(({ label }) => label.toLowerCase()).join();
  if (labels === 'off,on')
    return createToggleShape(min, max, defaultValue >= (positions[1]?.min ?? max));
  // The middle of a position's range is the farthest from its neighbors, for sending and feedback.
  const stepList = positions.map((position) => ({
    label: position.label,
    value: Math.floor((position.min + position.max) / 2),
  }));
  const defaultIndex = positions.findIndex((position) => defaultValue <= position.max);
  const fields = { min, max, defaultValues: [stepList[defaultIndex]?.value ?? max] };
  const kind = positions.length > MAX_STEPPER_POSITIONS ? 'knob' : 'stepper';
  if (!isEssential) return { kind, fields: { ...fields, stepList } };
  const steps = positions.length;
  const hitsEveryPosition = positions.every((position, index) => {
    const value = min + Math.round((index * (max - min)) / (steps - 1));
    return position.min <= value && value <= position.max;
  });
  const adjustment = 'The Essential version shows numbers instead of the names of its values.';
  if (!hitsEveryPosition) return { kind: 'knob', fields, adjustment };
  const displayRange = { min: 1, max: steps, unit: '' };
  return { kind, fields: { ...fields, steps, displayRange }, adjustment };
}

function createRangeShape(
  { name, isCentered }: ChartParameter,
  address: ParameterAddress
): ControlShape {
  const { min, max, defaultValue = isCentered ? Math.round((min + max) / 2) : min } = address;
  if (max - min === 1 || (SWITCH_NAME.test(name) && !isCentered)) {
    return createToggleShape(min, max, defaultValue > (min + max) / 2);
  }
  const fields = { min, max, defaultValues: [defaultValue] };
  if (max - min < MAX_STEPPER_POSITIONS && !isCentered) return { kind: 'stepper', fields };
  return { kind: 'knob', fields: { ...fields, ...(isCentered && { isBipolar: true }) } };
}

/** A knob on one of these would silence or reconfigure the synthesizer while it turns. */
function findChannelModeShape(name: string, address: ParameterAddress): ControlShape | undefined {
  const { type, number } = address;
  if (type !== 'cc' || number < FIRST_CHANNEL_MODE_CC || !CHANNEL_MODE_NAME.test(name)) {
    return undefined;
  }
  return number === LOCAL_CONTROL_CC
    ? createToggleShape(0, MAX_7_BIT, true)
    : createCommandShape(0);
}

/** A CC pair's range is often given for its first controller alone. */
function widenToPair({
  min = 0,
  max = MAX_7_BIT,
  defaultValues = [],
}: ControlShape['fields']): ControlShape['fields'] {
  return {
    min: min * 128,
    max: max * 128 + MAX_7_BIT,
    defaultValues: defaultValues.map((value) => value * 128),
  };
}

function getAddressFields(
  { type, number, lsbNumber, max }: ParameterAddress,
  { shortNrpnByte }: ImportOptions,
  usesPair: boolean
): Partial<ControlEvent> {
  if (type === 'cc') return usesPair ? { number, isHighResolution: true, lsbNumber } : { number };
  const isHighResolution = max > MAX_7_BIT || shortNrpnByte === 'lsb';
  return { number, isHighResolution, min: undefined, max: undefined };
}

export function createParameterControl(
  parameter: ChartParameter,
  chartAddress: ParameterAddress,
  options: ImportOptions,
  createId: CreateId
): ParameterControl {
  const { isEssential = false } = options;
  const { min, max, lsbNumber, defaultValue: chartDefault } = chartAddress;
  const hasValidDefault =
    chartDefault === undefined || clamp(Math.round(chartDefault), min, max) === chartDefault;
  const address = hasValidDefault ? chartAddress : { ...chartAddress, defaultValue: undefined };
  const positions = parseNamedValues(parameter.usage, address);
  const { kind, fields, eventFields, adjustment } =
    findChannelModeShape(parameter.name, address) ??
    (min === max ? createCommandShape(min) : undefined) ??
    (positions.length > 0
      ? createSelectorShape(positions, address, isEssential)
      : createRangeShape(parameter, address));

  const isContinuous = kind === 'knob' && positions.length === 0;
  const usesPair = lsbNumber !== undefined && (isContinuous || max > MAX_7_BIT);
  const startsUnknown = address.defaultValue === undefined && eventFields?.trigger !== 'press';
  const usage = positions.length === 0 ? parameter.usage : '';
  const helpText = cleanText(`${parameter.helpText} ${usage}`, MAX_HELP_TEXT_LENGTH);
  const module = createModule(createId(), kind, {
    label: parameter.name,
    ...fields,
    ...(usesPair && max <= MAX_7_BIT && widenToPair(fields)),
    ...(startsUnknown && { startsUnknown }),
    ...(helpText !== '' && !isEssential && { helpText }),
    events: [
      createEvent(createId(), address.type, {
        ...getAddressFields(address, options, usesPair),
        ...(parameter.channel !== undefined && { channel: parameter.channel }),
        ...eventFields,
      }),
    ],
  });
  if (isContinuous && module.max - module.min === MAX_14_BIT) {
    module.displayRange = { min: module.isBipolar ? -100 : 0, max: 100, unit: '%' };
  }
  const adjustments = [
    adjustment,
    helpText !== '' && isEssential && NO_HELP_TEXT,
    !hasValidDefault && 'Its default value is outside its range and was left out.',
    lsbNumber !== undefined &&
      !usesPair &&
      'It is a switch or selector, so it sends only the first CC of its pair.',
  ];
  return { module, adjustments: adjustments.filter((reason) => typeof reason === 'string') };
}

export function createSoundControl(
  { name, helpText, channel, addressProblems }: ChartParameter,
  note: number,
  { isEssential }: ImportOptions,
  createId: CreateId
): ParameterControl {
  const module = createModule(createId(), 'pad', {
    label: name,
    ...(helpText !== '' && !isEssential && { helpText }),
    events: [createEvent(createId(), 'note', { number: note, ...(channel && { channel }) })],
  });
  const omitsHelpText = helpText !== '' && isEssential;
  return { module, adjustments: [...addressProblems, ...(omitsHelpText ? [NO_HELP_TEXT] : [])] };
}
