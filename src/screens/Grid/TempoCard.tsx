import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CardCanvas, type CardDrawing } from '@/components/grid/CardCanvas';
import type { Clock } from '@/core/common/clock';
import { divideRect } from '@/core/surface/splitRect';
import type { GridModel } from '@/core/controllers/grid/gridModel';
import { useAppContext } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { SideCard } from './SideCard';

const BEATS_PER_BAR = 4;
const BAR_HEIGHT = 6;
const NO_CLOCK_TEXT = 'Turn on Sync to follow the tempo';

function createTempoDrawing({ beatClock, onBeat }: GridModel, clock: Clock): CardDrawing {
  return {
    subscribe: onBeat,
    accessibility: {
      label: 'Tempo',
      role: 'text',
      getState() {
        // The measured tempo jitters, and a screen reader would repeat every change.
        const tempo = beatClock.getTempo();
        return { text: tempo === undefined ? NO_CLOCK_TEXT : `${Math.round(tempo)} BPM` };
      },
    },
    draw(painter, { width, height }) {
      const tempo = beatClock.getTempo();
      const valueWidth = painter.drawText(
        tempo === undefined ? '--' : tempo.toFixed(1),
        { x: 0, y: 0, width, height: 44 },
        { font: 'mono', size: 42, color: palette.textPrimary, align: 'left' }
      );
      painter.drawText(
        tempo === undefined ? NO_CLOCK_TEXT : 'BPM',
        { x: valueWidth + 8, y: 22, width: width - valueWidth - 8, height: 20 },
        { font: 'medium', size: 13, color: palette.textSecondary, align: 'left' }
      );
      const beat = Math.floor(beatClock.getBeatPosition(clock.getTimeMs())) % BEATS_PER_BAR;
      const barArea = { x: 0, y: height - BAR_HEIGHT, width, height: BAR_HEIGHT };
      divideRect(barArea, BEATS_PER_BAR, 1, 6).forEach((bar, index) => {
        const isCurrent = tempo !== undefined && index === beat;
        const color = isCurrent ? palette.statusConnected : palette.trackIdle;
        painter.fillRect(bar, color, BAR_HEIGHT / 2);
      });
    },
  };
}

export function TempoCard({ model }: { model: GridModel }): ReactElement {
  const { clock } = useAppContext().services;
  const drawing = useMemo(() => createTempoDrawing(model, clock), [model, clock]);
  return (
    <SideCard title="DAW connected" note="MIDI clock" style={styles.card}>
      <CardCanvas drawing={drawing} style={styles.canvas} />
    </SideCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0 },
  canvas: { height: 62 },
});
