import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync';
// The shortest that Android allows. The system picks the actual times.
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system starts the task without drawing any screen. */
export function syncInBackground(session) {
  defineTask(TASK, async () => {
    await session.started;
    const outcome = await session.getState().workspace?.sync.runWithScenes();
    return outcome?.failure ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
