/** A ReminderScheduler that keeps its time in memory. */
export function memoryScheduler(permission = 'granted') {
  const scheduler = {
    time: null,
    schedule: async (time) => void (scheduler.time = time),
    cancel: async () => void (scheduler.time = null),
    permissionState: async () => permission,
    requestPermission: async () => permission,
    onOpened: () => () => {},
  };
  return scheduler;
}
