import { useEffect, useState } from 'react';

import {
  type Conversion,
  convertSource,
  type ImportOptions,
  type ImportSource,
} from '@/core/importers/importSource';
import { createSlicedTask } from '@/core/common/slicedTask';
import { useAppContext } from '@/hooks/useAppContext';
import { describeImportError } from './describeImportError';

interface ConversionResult {
  options: ImportOptions;
  /** The last conversion that succeeded. */
  conversion: Conversion;
  /** For the user: why `options` cannot be converted. */
  problem?: string;
}

/** Converts `source` again when `options` change. `initial` was made with its default options. */
export function useConversion(
  source: ImportSource,
  options: ImportOptions,
  initial: Conversion
): Omit<ConversionResult, 'options'> & { isConverting: boolean } {
  const { clock, createId } = useAppContext().services;
  const [result, setResult] = useState<ConversionResult>({ options, conversion: initial });
  const isConverting = result.options !== options;

  useEffect(() => {
    if (!isConverting) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const task = createSlicedTask(clock, signal);
    convertSource(source, options, { createId, task, timestamp: clock.getTimestamp() }).then(
      (conversion) => signal.aborted || setResult({ options, conversion }),
      (error: unknown) =>
        signal.aborted ||
        setResult(({ conversion }) => ({
          options,
          conversion,
          problem: describeImportError(error),
        }))
    );
    return () => controller.abort();
  }, [clock, createId, isConverting, options, source]);

  return { conversion: result.conversion, problem: result.problem, isConverting };
}
