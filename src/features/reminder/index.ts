export { REFUSED_NOTE, setReminder } from './reminder';
export { useReminderUpkeep } from './use-reminder-upkeep';
