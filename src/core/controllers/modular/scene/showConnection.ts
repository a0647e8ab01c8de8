/** The status dot of a panel with `showsConnection`. */

import { getEventDestination } from '@/core/document/destinations/destinations';
import { listModuleEvents } from '@/core/document/events/listEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { type ConnectionSummary, summarizeDestination } from '@/core/runtime/connectionSummary';
import type { ControllerModel } from '@/core/runtime/ControllerModel';
import type { Runtime } from '@/core/runtime/controllerRuntime';
import type { SurfaceControl } from '@/core/surface/scene';
import type { ConnectionDot, ControlVisual } from '@/core/surface/visuals';

export type ConnectionSource = Pick<
  Runtime<ControllerModel>,
  'getController' | 'getStatus' | 'onStatus'
>;

const TITLE_ROW_HEIGHT = 32;

/** Worst first: the dot is green only while every device of the panel is connected. */
const DOTS_BY_STATUS = new Map<ConnectionSummary['status'], ConnectionDot>([
  ['lost', 'lost'],
  ['closed', 'closed'],
  ['preempted', 'waiting'],
  ['connecting', 'waiting'],
  ['unconfirmed', 'waiting'],
  ['connected', 'connected'],
]);

function summarizeDevices(
  { getController, getStatus }: ConnectionSource,
  modules: readonly ControlModule[]
): { dot: ConnectionDot; text: string } {
  const controller = getController();
  const destinations = modules
    .flatMap(listModuleEvents)
    .flatMap((event) => getEventDestination(controller, event) ?? []);
  const summaries = [...new Set(destinations)].map((destination) =>
    summarizeDestination(controller, destination, getStatus(), [])
  );
  for (const [status, dot] of DOTS_BY_STATUS) {
    const summary = summaries.find((candidate) => candidate.status === status);
    if (summary) return { dot, text: summary.text };
  }
  return { dot: 'closed', text: 'No device' };
}

/**
 * Makes a panel's `control` draw and announce the state of the devices that its `contents` use.
 * A state other than connected replaces the caption, so that color is not its only sign.
 */
export function showConnection(
  control: SurfaceControl<ControlVisual>,
  panel: { name: string; contents: readonly ControlModule[] },
  source: ConnectionSource
): SurfaceControl<ControlVisual> {
  return {
    ...control,
    getVisual(timeMs) {
      const visual = control.getVisual(timeMs);
      if (visual.kind !== 'panel') return visual;
      const { dot, text } = summarizeDevices(source, panel.contents);
      return { ...visual, connectionDot: dot, detail: dot === 'connected' ? visual.detail : text };
    },
    accessibility: [
      {
        label: `${panel.name} status`,
        role: 'text',
        frame: { ...control.frame, height: Math.min(control.frame.height, TITLE_ROW_HEIGHT) },
        getState: () => ({ text: summarizeDevices(source, panel.contents).text }),
      },
    ],
  };
}
