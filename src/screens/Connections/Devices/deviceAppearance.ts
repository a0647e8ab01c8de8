import type { IconGlyphName } from '@/components/common/Icon';
import type { DestinationProtocol } from '@/core/document/destinations/destinationSchema';
import type { PortKind } from '@/core/runtime/ports';
import { palette } from '@/theme/tokens';

export const PROTOCOL_APPEARANCES: Record<
  DestinationProtocol,
  { name: string; icon: IconGlyphName; hue: string }
> = {
  midi: { name: 'MIDI', icon: 'piano', hue: palette.statusWaiting },
  osc: { name: 'OSC', icon: 'access-point', hue: palette.stateMute },
};

export const PORT_KIND_APPEARANCES: Record<PortKind, { name: string; icon: IconGlyphName }> = {
  wired: { name: 'Wired', icon: 'usb' },
  bluetooth: { name: 'Bluetooth', icon: 'bluetooth' },
  network: { name: 'Network', icon: 'lan' },
  app: { name: 'Apps on this device', icon: 'apps-box' },
  osc: PROTOCOL_APPEARANCES.osc,
};
