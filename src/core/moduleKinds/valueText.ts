import { normalizeValue } from '@/core/common/math';
import type { ValueReadout } from './ModuleKindDefinition';
import type { ControlModule } from './moduleSchema';
import { getPosition, type ModuleState } from './moduleState';
import {
  findStep,
  getIncrementCount,
  getRawValue,
  getValuePosition,
  hasStepList,
  quantizePosition,
} from './positions';

type DisplayRange = NonNullable<ControlModule['displayRange']>;

/** The unit that is shown for values from 1,000 upwards. */
const THOUSANDFOLD_UNITS: Partial<Record<string, string>> = { Hz: 'kHz', ms: 's' };
export const NO_VALUE_TEXT = '–';

/** The range that the user reads. A bipolar control without one counts from its center. */
export function getDisplayRange(module: ControlModule): DisplayRange {
  if (module.displayRange) return module.displayRange;
  const center = module.isBipolar ? getRawValue(module, 0.5) : 0;
  return { min: module.min - center, max: module.max - center, unit: '' };
}

function getDisplayValue(module: ControlModule, position: number): number {
  const { min, max, isLogarithmic } = getDisplayRange(module);
  if (!module.displayRange) return min + getRawValue(module, position) - module.min;
  return isLogarithmic ? min * (max / min) ** position : min + position * (max - min);
}

function getDecimalCount(module: ControlModule, value: number): number {
  const { min, max, isLogarithmic } = getDisplayRange(module);
  if (isLogarithmic) return value < 1 ? 2 : Number(value < 10);
  const span = Math.abs(max - min);
  const increment = span / (getIncrementCount(module) - 1);
  if (!module.displayRange || span >= 100) return 0;
  if (Number.isInteger(increment) && Number.isInteger(min)) return 0;
  return span < 10 ? 2 : 1;
}

/** The number or step name for `position`, and its unit. */
export function getValueParts(
  module: ControlModule,
  position: number
): { text: string; unit: string } {
  const step = findStep(module, position);
  if (step) return { text: step.label, unit: '' };
  const { min, max, unit } = getDisplayRange(module);
  const value = getDisplayValue(module, position);
  const largerUnit = Math.round(value) >= 1000 ? THOUSANDFOLD_UNITS[unit] : undefined;
  if (largerUnit) return { text: (value / 1000).toPrecision(3), unit: largerUnit };
  const digits = Math.abs(value).toFixed(getDecimalCount(module, value));
  const positiveSign = Math.min(min, max) < 0 ? '+' : '';
  const sign = value < 0 ? '-' : positiveSign;
  return { text: Number(digits) === 0 ? digits : sign + digits, unit };
}

export function formatPosition(module: ControlModule, position: number): string {
  const { text, unit } = getValueParts(module, position);
  return unit === '' ? text : `${text} ${unit}`;
}

export function formatStateValue(state: ModuleState, axisIndex = 0): string {
  if (state.isUnknown) return NO_VALUE_TEXT;
  return state.definition.formatPosition(state.module, getPosition(state, axisIndex), axisIndex);
}

export function listValueTexts(state: ModuleState): string[] {
  return state.positions.map((_, axisIndex) => formatStateValue(state, axisIndex));
}

/** The readout of a module whose value is its positions. */
export function getPositionReadout(state: ModuleState): ValueReadout {
  if (state.isUnknown) return { valueText: NO_VALUE_TEXT };
  if (state.positions.length > 1) return { valueText: listValueTexts(state).join(' · ') };
  const { text, unit } = getValueParts(state.module, getPosition(state));
  return { valueText: text, unit: unit === '' ? undefined : unit };
}

/** Parses a number with no unit, with `unit`, or with its thousandfold. Otherwise gives NaN. */
function parseQuantity(input: string, unit: string): number {
  const largerUnit = THOUSANDFOLD_UNITS[unit];
  const factorsByUnit = new Map([
    ['', 1],
    [unit.trim().toLowerCase(), 1],
  ]);
  if (largerUnit) factorsByUnit.set(largerUnit.toLowerCase(), 1000);
  const [, digits = '', typedUnit = ''] = /^([+-]?[\d.,]+)\s*(.*)$/.exec(input) ?? [];
  if (digits === '') return NaN;
  return Number(digits.replace(',', '.')) * (factorsByUnit.get(typedUnit) ?? NaN);
}

/** The position for a step name, or for a number in the display range. Otherwise undefined. */
export function parseValueText(module: ControlModule, text: string): number | undefined {
  const input = text.trim().toLowerCase();
  if (hasStepList(module)) {
    const step = module.stepList?.find(({ label }) => label.toLowerCase() === input);
    return step && normalizeValue(step.value, module.min, module.max);
  }
  const { min, max, unit, isLogarithmic } = getDisplayRange(module);
  // The text of an end is rounded, and can lie just outside the range.
  const endPosition = [0, 1].find((end) => formatPosition(module, end).toLowerCase() === input);
  if (endPosition !== undefined) return endPosition;
  const value = parseQuantity(input, unit);
  if (!(value >= Math.min(min, max) && value <= Math.max(min, max))) return undefined;
  if (!module.displayRange) {
    return quantizePosition(module, getValuePosition(module, module.min + Math.round(value) - min));
  }
  const position = isLogarithmic
    ? Math.log(value / min) / Math.log(max / min)
    : normalizeValue(value, min, max);
  return quantizePosition(module, position);
}
