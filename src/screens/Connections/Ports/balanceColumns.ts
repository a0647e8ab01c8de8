/** Typical heights in points. Measured heights would move a card while the user works in it. */
const HEIGHTS = {
  wiredHeader: 90,
  portRow: 62,
  addDevice: 60,
  network: 350,
  bluetooth: 210,
  osc: 400,
  stageTools: 400,
};

interface FixedContent {
  wiredPortCount: number;
  /** Adds "Add device" to the start column and the OSC card to the end column. */
  hasEvents: boolean;
  /** Adds Remote and Soundcheck to the end column. */
  hasStageTools: boolean;
}

type ColumnName = 'start' | 'end';

/** Assigns the Network card, and then the Bluetooth card, to the shorter column. */
export function balanceColumns({
  wiredPortCount,
  hasEvents,
  hasStageTools,
}: FixedContent): Record<'network' | 'bluetooth', ColumnName> {
  const wiredHeight = HEIGHTS.wiredHeader + Math.max(1, wiredPortCount) * HEIGHTS.portRow;
  const columnHeights = {
    start: wiredHeight + (hasEvents ? HEIGHTS.addDevice : 0),
    end: (hasEvents ? HEIGHTS.osc : 0) + (hasStageTools ? HEIGHTS.stageTools : 0),
  };
  function addToShorterColumn(height: number): ColumnName {
    const column = columnHeights.start <= columnHeights.end ? 'start' : 'end';
    columnHeights[column] += height;
    return column;
  }
  return {
    network: addToShorterColumn(HEIGHTS.network),
    bluetooth: addToShorterColumn(HEIGHTS.bluetooth),
  };
}
