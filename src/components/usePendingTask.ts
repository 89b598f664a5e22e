import { useRef, useState } from 'react';

interface PendingTask {
  isPending: boolean;
  /** Ignores the call while a task is running, so that a double tap runs it once. */
  runTask: (task: () => Promise<unknown>) => void;
}

export function usePendingTask(): PendingTask {
  const [isPending, setIsPending] = useState(false);
  // State alone is not enough: two taps can arrive before the next render.
  const isRunningRef = useRef(false);

  function runTask(task: () => Promise<unknown>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, runTask };
}
