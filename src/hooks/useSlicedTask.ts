import { useCallback, useEffect, useRef, useState } from 'react';

import { createSlicedTask, type SlicedTask } from '@/core/common/slicedTask';
import { useAppContext } from './useAppContext';

export interface TaskRunner {
  isRunning: boolean;
  /** An integer in 0..100. Undefined until the work has outlasted its first slice. */
  percent: number | undefined;
  /** Resolves to undefined, and runs nothing, while earlier work is running. */
  runTask: <TResult>(work: (task: SlicedTask) => Promise<TResult>) => Promise<TResult | undefined>;
  cancelTask: () => void;
}

/** Runs one piece of sliced work at a time. Unmounting cancels it. */
export function useSlicedTask(): TaskRunner {
  const { clock } = useAppContext().services;
  const [isRunning, setIsRunning] = useState(false);
  const [percent, setPercent] = useState<number>();
  const currentRun = useRef<AbortController>(undefined);
  const cancelTask = useCallback(() => currentRun.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask: TaskRunner['runTask'] = async (work) => {
    if (currentRun.current) return undefined;
    currentRun.current = new AbortController();
    setIsRunning(true);
    try {
      const showProgress = (progress: number): void =>
        setPercent(Math.min(100, Math.floor(progress * 100)));
      return await work(createSlicedTask(clock, currentRun.current.signal, showProgress));
    } finally {
      currentRun.current = undefined;
      setIsRunning(false);
      setPercent(undefined);
    }
  };

  return { isRunning, percent, runTask, cancelTask };
}
