import type { ReactElement } from 'react';

import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { LearnNotice } from '@/components/eventEditor/LearnNotice';
import { ROOT_OPTIONS } from '@/components/fields/scaleOptions';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { LearnButton } from '@/components/eventEditor/LearnButton';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { enableChord, setChordNotes, setChordRoot } from '@/core/editor/edits/chordEdits';
import type { ModuleOfKind } from '@/core/moduleKinds/moduleSchema';
import { findChordRoot, listPadChordNotes, type PadChord } from '@/core/moduleKinds/padChord';
import { CHORD_QUALITIES, findChordQuality } from '@/core/protocols/midi/chords';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import { useAppStore } from '@/hooks/useAppContext';
import { useWorkspace } from '../workspace';
import { useChordLearn } from './useChordLearn';
import { type ModuleFieldsProps, useModuleForm } from './useModuleForm';

type PadModule = ModuleOfKind<'pad'>;

/** The octaves in which every root is a MIDI note. */
const OCTAVE_COUNT = 10;
const QUALITY_OPTIONS = CHORD_QUALITIES.map(({ name }, value) => ({ label: name, value }));
const INVERSION_OPTIONS = ['Root position', 'First', 'Second', 'Third', 'Fourth'].map(
  (label, value) => ({ label, value })
);
const DIRECTION_OPTIONS = listNamedOptions<PadChord['strumDirection']>({
  up: 'Low to high',
  down: 'High to low',
});

interface ChordShapeProps {
  module: PadModule;
  chord: PadChord;
  root: number;
}

function ChordShapeFields({ module, chord, root }: ChordShapeProps): ReactElement {
  const { controllerId } = useWorkspace();
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const form = useModuleForm(module);
  const learn = useChordLearn(controllerId, (notes) =>
    form.setValues(setChordNotes(module, notes))
  );
  const quality = findChordQuality(chord);
  const pitchClass = root % 12;
  const octaveOptions = Array.from({ length: OCTAVE_COUNT }, (_, octave) => {
    const value = octave * 12 + pitchClass;
    return { label: formatNoteName(value, middleC), value };
  });
  const noteNames = listPadChordNotes(module).map((note) => formatNoteName(note, middleC));

  function setRoot(note: number): void {
    form.setValues({ events: setChordRoot(module.events, note) });
  }

  function setQuality(qualityIndex: number): void {
    const intervals = [...(CHORD_QUALITIES[qualityIndex] ?? chord).intervals];
    const inversion = Math.min(chord.inversion, intervals.length - 1);
    form.setValues({ chord: { ...chord, intervals, inversion } });
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label="Root"
          options={ROOT_OPTIONS}
          style={formStyles.cell}
          value={pitchClass}
          onChange={(value) =>
            setRoot(Math.min(root - pitchClass, (OCTAVE_COUNT - 1) * 12) + value)
          }
        />
        <SelectField
          label="Octave"
          options={octaveOptions}
          placeholder={formatNoteName(root, middleC)}
          style={formStyles.cell}
          value={root}
          onChange={setRoot}
        />
        <LearnButton
          isLearning={learn.isLearning}
          aria-label={learn.isLearning ? 'Cancel learning the chord' : 'Learn the chord'}
          onPress={learn.toggleLearning}
        />
      </FieldRow>
      {learn.isLearning && (
        <LearnNotice
          controllerId={controllerId}
          protocol="midi"
          prompt="Listening. Play a chord, then let go."
        />
      )}
      <FieldRow largeTextColumnCount={1}>
        <SelectField
          label="Quality"
          options={QUALITY_OPTIONS}
          placeholder="As played"
          style={formStyles.cell}
          value={quality && CHORD_QUALITIES.indexOf(quality)}
          onChange={setQuality}
        />
        <SelectField
          label="Inversion"
          options={INVERSION_OPTIONS.slice(0, chord.intervals.length)}
          style={formStyles.cell}
          {...form.bindPart('chord', 'inversion')}
        />
      </FieldRow>
      <FieldRow largeTextColumnCount={1}>
        <BufferedNumberField
          label="Strum, ms per note"
          style={formStyles.cell}
          {...form.bindPart('chord', 'strumMs')}
        />
        <SelectField
          label="Strum direction"
          options={DIRECTION_OPTIONS}
          style={formStyles.cell}
          {...form.bindPart('chord', 'strumDirection')}
        />
      </FieldRow>
      <NoticeBanner icon="music-note" message={`Plays ${noteNames.join(', ')}`} />
    </>
  );
}

function PadChordFields({ module }: { module: PadModule }): ReactElement {
  const form = useModuleForm(module);
  const { chord, events } = module;
  const root = findChordRoot(events);
  // The form leaves out the events, which these rules are about.
  const problem = listModuleProblems(module).find(({ path }) => path[0] === 'chord')?.message;
  return (
    <>
      <SwitchRow
        title="Chord"
        subtitle="Plays several notes, together or strummed"
        value={chord !== undefined}
        onChange={(isOn) => form.setValues(isOn ? enableChord(module) : { chord: undefined })}
      />
      {problem !== undefined && <NoticeBanner tone="error" message={problem} />}
      {chord && root !== undefined && (
        <ChordShapeFields module={module} chord={chord} root={root} />
      )}
    </>
  );
}

export function ChordFields({ module }: ModuleFieldsProps): ReactElement | null {
  return module.kind === 'pad' ? <PadChordFields module={module} /> : null;
}
