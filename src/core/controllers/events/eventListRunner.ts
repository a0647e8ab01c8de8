import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { EventListRunner } from '@/core/runtime/ControllerModel';
import type { EventPlayer } from './eventPlayer';

export function createEventListRunner(
  player: EventPlayer,
  getBaseChannel: () => number
): EventListRunner {
  const getScope = () => ({ baseChannel: getBaseChannel(), min: 0, max: MAX_7_BIT });
  return {
    press: (events, causeRouteId) => player.press({ ...getScope(), events, causeRouteId }),
    sendValue: (events, position, causeRouteId) =>
      player.sendValues({ ...getScope(), events, causeRouteId }, [position]),
  };
}
