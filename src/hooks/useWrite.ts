import { useState } from 'react';
import { usePendingTask } from '../components/usePendingTask';
import type { OperationError, Result } from '../domain/result';
import { showNotice } from '../stores/notice';
import { useAppStore } from './useAppState';

interface WriteOptions {
  successText?: string;
  onSuccess?: () => void;
}

export interface Write {
  isPending: boolean;
  /** The reason why the last write failed. */
  error: OperationError | null;
  clearError: () => void;
  run: (write: () => Promise<Result>, options?: WriteOptions) => void;
}

/** The pending state, the error and the feedback of a write that the user starts. */
export function useWrite(): Write {
  const store = useAppStore();
  const { isPending, runTask } = usePendingTask();
  const [error, setError] = useState<OperationError | null>(null);

  function run(write: () => Promise<Result>, { successText, onSuccess }: WriteOptions = {}) {
    runTask(async () => {
      setError(null);
      const result = await write();
      store.platform.triggerHaptic(result.ok ? 'success' : 'failure');
      if (!result.ok) {
        setError(result.error);
        return;
      }
      if (successText !== undefined) {
        showNotice(store, successText);
      }
      onSuccess?.();
    });
  }

  return { isPending, error, clearError: () => setError(null), run };
}
