import { type ReactElement, useState } from 'react';

import { combineParameterBytes, parseParameterHex } from '@/core/editor/parameterNumber';
import { formatHex } from '@/core/protocols/midi/hex';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { BufferedField, BufferedNumberField } from '@/components/liveForm/BufferedField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { FieldBinding } from '@/components/liveForm/useFieldBindings';
import { listNamedOptions } from '../eventEditorScope';

type NumberBinding = FieldBinding<number, number | undefined>;

const FORMAT_NAMES = { decimal: 'Number', bytes: 'MSB + LSB', hex: 'Hex' };
const FORMAT_OPTIONS = listNamedOptions(FORMAT_NAMES);

function splitParameterNumber(number: number): [number, number] {
  return [number >> 7, number & MAX_7_BIT];
}

function ByteFields(binding: NumberBinding): ReactElement {
  const [msb, lsb] = splitParameterNumber(binding.value);
  const bindByte = (value: number, combine: (byte?: number) => number): NumberBinding => ({
    value,
    error: undefined,
    validate: (byte) => binding.validate(combine(byte)) && 'Choose 0 to 127.',
    onInput: (byte) => binding.onInput(combine(byte)),
    onChange: (byte) => binding.onChange(combine(byte)),
  });
  return (
    <FieldRow>
      <BufferedNumberField
        label="MSB"
        style={formStyles.cell}
        {...bindByte(msb, (byte) => combineParameterBytes(byte, lsb))}
      />
      <BufferedNumberField
        label="LSB"
        style={formStyles.cell}
        {...bindByte(lsb, (byte) => combineParameterBytes(msb, byte))}
      />
    </FieldRow>
  );
}

function HexField(binding: NumberBinding): ReactElement {
  return (
    <BufferedField
      label="Parameter in hex"
      isMonospace
      hint={`Parameter ${binding.value}. Two bytes, as in 01 20, or one number, as in A0.`}
      {...binding}
      format={(number) => formatHex(splitParameterNumber(number))}
      parse={parseParameterHex}
      validate={(number) =>
        binding.validate(number) && 'Enter two bytes up to 7F 7F, or one number up to 3FFF.'
      }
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
      {format === 'decimal' && <BufferedNumberField label="Parameter" {...binding} />}
      {format === 'bytes' && <ByteFields {...binding} />}
      {format === 'hex' && <HexField {...binding} />}
    </>
  );
}
