import { isRecent } from '../domain/time';
import type { AppStore } from './appStore';
import type { ServerConnection, TaskName } from './connection';

interface PeriodicTask {
  name: TaskName;
  getIntervalMs(connection: ServerConnection): number;
  run(connection: ServerConnection): void;
}

/**
 * Runs `task` whenever its interval has passed since it last started, until `signal` is aborted.
 * The start time belongs to the connection, so changing screens neither adds nor delays a run.
 */
export function schedulePeriodicTask(
  store: AppStore,
  serverId: string,
  signal: AbortSignal,
  task: PeriodicTask,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runWhenDue() {
    const connection = store.connectionByServerId.get(serverId);
    if (connection === undefined) {
      return;
    }
    const intervalMs = task.getIntervalMs(connection);
    let startedAtMs = connection.startedAtMsByTask.get(task.name);
    if (startedAtMs === undefined || !isRecent(startedAtMs, intervalMs, Date.now())) {
      startedAtMs = Date.now();
      connection.startedAtMsByTask.set(task.name, startedAtMs);
      task.run(connection);
    }
    timer = setTimeout(runWhenDue, startedAtMs + intervalMs - Date.now());
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  runWhenDue();
}
