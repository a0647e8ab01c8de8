/** The labels, colors and visibility that a host sets over OSC. */

import { formatHexColor } from '@/core/common/color';
import { parseColorText } from '@/core/common/colorText';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import { clamp } from '@/core/common/math';
import { truncateText } from '@/core/document/controllerNames';
import type { HostAddresses } from '@/core/moduleKinds/appearanceFields';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { createOscAddressMatcher, isOscPattern } from '@/core/protocols/osc/oscAddress';
import { decodeOscPacket, type OscValue } from '@/core/protocols/osc/oscPackets';
import type { ModuleRegistry } from './moduleRegistry';
import type { ModuleVisibility } from './moduleVisibility';

type HostProperty = keyof HostAddresses;

const HOST_PROPERTIES: readonly HostProperty[] = ['label', 'color', 'visible'];
const MAX_CHANNEL_VALUE = 255;
const FALSE_TEXT = /^(0(\.0*)?|false|off|no)$/i;

export interface HostAppearance {
  receiveOsc: (packet: Uint8Array) => void;
  /** Call it after the registry has a new document. A module that lost an address is restored. */
  bindModules: () => void;
}

function readLabel({ value }: OscValue): string | undefined {
  if (value === undefined) return undefined;
  // A 32-bit float has about 7 significant digits.
  const text = typeof value === 'number' ? `${Number(value.toPrecision(7))}` : value;
  return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_LABEL_LENGTH);
}

/** A text, or red, green and blue: floats in 0..1, or else in 0..255. */
function readColor(args: readonly OscValue[]): string | undefined {
  const [red, green, blue] = args.map(({ value }) => value);
  if (typeof red === 'string') return parseColorText(red);
  if (typeof red !== 'number' || typeof green !== 'number' || typeof blue !== 'number') {
    return undefined;
  }
  if (!Number.isFinite(red + green + blue)) return undefined;
  const scale = args[0]?.type !== 'i' && Math.max(red, green, blue) <= 1 ? MAX_CHANNEL_VALUE : 1;
  const toChannel = (value: number): number => clamp(value * scale, 0, MAX_CHANNEL_VALUE);
  return formatHexColor([toChannel(red), toChannel(green), toChannel(blue)]);
}

export function createHostAppearance(
  registry: ModuleRegistry,
  visibility: Pick<ModuleVisibility, 'setHidden'>
): HostAppearance {
  let bindingsByAddress = new Map<string, { state: ModuleState; property: HostProperty }[]>();

  function setAppearance(state: ModuleState, property: 'label' | 'color', text?: string): void {
    if (state.hostAppearance?.[property] === text) return;
    state.hostAppearance = { ...state.hostAppearance, [property]: text };
    registry.notifyChange(state);
  }

  /** A message without arguments restores what the layout says. An unreadable one does nothing. */
  function setProperty(
    state: ModuleState,
    property: HostProperty,
    args: readonly OscValue[]
  ): void {
    const [first] = args;
    if (property === 'visible') {
      if (first?.type === 'other') return;
      const isHidden = first ? FALSE_TEXT.test(`${first.value}`) : state.module.startsHidden;
      visibility.setHidden(state.module.id, isHidden === true);
      return;
    }
    const text = first && (property === 'label' ? readLabel(first) : readColor(args));
    if (!first || text !== undefined) setAppearance(state, property, text);
  }

  return {
    receiveOsc(packet) {
      if (bindingsByAddress.size === 0) return;
      for (const { address, args } of decodeOscPacket(packet)) {
        const addresses = isOscPattern(address)
          ? [...bindingsByAddress.keys()].filter(createOscAddressMatcher(address))
          : [address];
        for (const match of addresses) {
          for (const { state, property } of bindingsByAddress.get(match) ?? []) {
            setProperty(state, property, args);
          }
        }
      }
    },
    bindModules() {
      for (const { state, property } of [...bindingsByAddress.values()].flat()) {
        if (!state.module.hostAddresses?.[property]) setProperty(state, property, []);
      }
      bindingsByAddress = new Map();
      for (const state of registry.listStates()) {
        const { hostAddresses } = state.module;
        if (!hostAddresses) continue;
        for (const property of HOST_PROPERTIES) {
          const address = hostAddresses[property];
          if (address === undefined) continue;
          const bindings = bindingsByAddress.get(address) ?? [];
          bindings.push({ state, property });
          bindingsByAddress.set(address, bindings);
        }
      }
    },
  };
}
