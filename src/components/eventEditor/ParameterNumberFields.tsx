import { type ReactElement, useState } from 'react';

import { combineParameterBytes, parseParameterHex } from '@/core/editor/parameterNumber';
import { formatHex } from '@/core/protocols/midi/hex';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { NumberField } from '@/components/fields/NumberField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { TextField } from '@/components/fields/TextField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { FieldBinding } from '@/components/liveForm/useLiveFields';
import { listNamedOptions } from './eventEditorScope';

type NumberBinding = FieldBinding<number, number | undefined>;

const FORMAT_NAMES = { decimal: 'Number', bytes: 'MSB + LSB', hex: 'Hex' };
const FORMAT_OPTIONS = listNamedOptions(FORMAT_NAMES);

function splitParameterNumber(number: number): [number, number] {
  return [number >> 7, number & MAX_7_BIT];
}

function ByteFields({ value, onChange, error }: NumberBinding): ReactElement {
  const [typed, setTyped] = useState<(number | undefined)[]>();
  const isTypedCurrent = typed && Object.is(combineParameterBytes(typed[0], typed[1]), value);
  const [msb, lsb] = isTypedCurrent ? typed : splitParameterNumber(value);
  function changeBytes(nextMsb: number | undefined, nextLsb: number | undefined): void {
    setTyped([nextMsb, nextLsb]);
    onChange(combineParameterBytes(nextMsb, nextLsb));
  }
  const getByteError = (byte: number | undefined): string | undefined =>
    error && Number.isNaN(combineParameterBytes(byte, 0)) ? 'Choose 0 to 127.' : undefined;
  return (
    <FieldRow>
      <NumberField
        label="MSB"
        value={msb}
        error={getByteError(msb)}
        style={formStyles.cell}
        onChange={(byte) => changeBytes(byte, lsb)}
      />
      <NumberField
        label="LSB"
        value={lsb}
        error={getByteError(lsb)}
        style={formStyles.cell}
        onChange={(byte) => changeBytes(msb, byte)}
      />
    </FieldRow>
  );
}

function HexField({ value, onChange, error }: NumberBinding): ReactElement {
  const [typed, setTyped] = useState<string>();
  const isTypedCurrent = typed !== undefined && Object.is(parseParameterHex(typed), value);
  return (
    <TextField
      label="Parameter in hex"
      isMonospace
      value={isTypedCurrent ? typed : formatHex(splitParameterNumber(value))}
      error={error && 'Enter two bytes up to 7F 7F, or one number up to 3FFF.'}
      hint={`Parameter ${value}. Two bytes, as in 01 20, or one number, as in A0.`}
      onChange={(text) => {
        setTyped(text);
        onChange(parseParameterHex(text));
      }}
    />
  );
}

/** An RPN or NRPN number, in whichever form the instrument's manual gives it. */
export function ParameterNumberFields(binding: NumberBinding): ReactElement {
  const [format, setFormat] = useState<keyof typeof FORMAT_NAMES>('decimal');
  return (
    <>
      <SegmentedControl
        label="Parameter format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      {format === 'decimal' && <NumberField label="Parameter" {...binding} />}
      {format === 'bytes' && <ByteFields {...binding} />}
      {format === 'hex' && <HexField {...binding} />}
    </>
  );
}
