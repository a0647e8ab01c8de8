import type { PeerAddress } from '@/core/runtime/network/peers';
import type { SessionFailure } from '@/core/runtime/network/rtpMidi/sessionStatus';
import type { OscEndpoint, OscProblem } from '@/core/runtime/ports';
import type { NetworkState } from '@/stores/networkStore';

export interface ConnectionHint {
  title: string;
  message: string;
  remedy?: 'settings' | 'guide';
}

const UNREACHABLE_HINT: ConnectionHint = {
  title: 'The network can’t be reached',
  message: 'Check that Wi-Fi is on and that Faderloom is allowed to use the local network.',
  remedy: 'settings',
};

function describeUnknownHost(host: string): ConnectionHint {
  return {
    title: `Can’t find ${host}`,
    message: 'Check the spelling, or enter the computer’s IP address instead.',
  };
}

function describePortUser(
  { receivePort }: OscEndpoint,
  midiControlPort: number | undefined
): string {
  const midiPorts = midiControlPort === undefined ? [] : [midiControlPort, midiControlPort + 1];
  return midiPorts.some((port) => port === receivePort)
    ? `Faderloom’s Network MIDI uses ports ${midiPorts.join(' and ')}.`
    : 'Another app may be using it.';
}

/** A failure that affects every session. */
export function getNetworkHint({
  browseFailure,
  socketFailure,
}: Pick<NetworkState, 'browseFailure' | 'socketFailure'>): ConnectionHint | undefined {
  if (browseFailure === 'permissionDenied') {
    return {
      title: 'Local network access is off',
      message: 'Allow Faderloom to use the local network in Settings, then come back.',
      remedy: 'settings',
    };
  }
  if (socketFailure === 'unreachable') return UNREACHABLE_HINT;
  if (socketFailure === 'openFailed') {
    return {
      title: 'Network MIDI couldn’t start',
      message: 'Allow Faderloom to use the local network, and close other network MIDI apps.',
      remedy: 'settings',
    };
  }
  if (browseFailure !== 'failed') return undefined;
  return {
    title: 'Can’t search this network',
    message: 'Add your computer by its address instead.',
  };
}

export function getSessionHint(
  failure: SessionFailure,
  { name, host, port }: PeerAddress,
  isNearby: boolean
): ConnectionHint {
  const firewallRule = `UDP ports ${port} and ${port + 1}`;
  switch (failure) {
    case 'hostNotFound':
      return describeUnknownHost(host);
    case 'noReply':
      return {
        title: `No reply from ${name}`,
        message: isNearby
          ? `It is on the network, so a firewall is the likely cause. Allow ${firewallRule} on the computer.`
          : `Check that the computer is awake and on this network, that its session is enabled, and that its firewall allows ${firewallRule}. Windows needs the rtpMIDI driver.`,
        remedy: 'guide',
      };
    case 'dataPortBlocked':
      return {
        title: `A firewall blocks ${name}`,
        message: `Only one of its two ports answers. Allow ${firewallRule} on the computer.`,
        remedy: 'guide',
      };
    case 'refused':
      return {
        title: `${name} refused the connection`,
        message: 'Set “Who may connect to me” to Anyone on the computer, or connect from there.',
        remedy: 'guide',
      };
    case 'dropped':
      return {
        title: `Lost ${name}`,
        message: 'Faderloom keeps trying. Check that the computer is awake and Wi-Fi is in range.',
      };
  }
}

/** `midiControlPort` is the first of the two local ports that Network MIDI has bound. */
export function getOscHint(
  problem: OscProblem,
  endpoint: OscEndpoint,
  midiControlPort: number | undefined
): ConnectionHint {
  switch (problem.type) {
    case 'hostNotFound':
      return describeUnknownHost(endpoint.host);
    case 'unreachable':
      return UNREACHABLE_HINT;
    case 'portInUse':
      return {
        title: 'The receive port can’t be opened',
        message: `${describePortUser(endpoint, midiControlPort)} Choose another port above 1024, here and on the computer.`,
      };
    case 'foreignHost':
      return {
        title: `Ignoring OSC from ${problem.host}`,
        message: `Only ${endpoint.host} is accepted. Change the host, or accept OSC from any computer.`,
      };
  }
}
