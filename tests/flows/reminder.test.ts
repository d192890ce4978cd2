import { act } from '@testing-library/react-native';
import { REFUSED_NOTE, setReminder } from '@/features/reminder';
import { notifications } from '../phone/notifications';
import {
  formIsOpen,
  isChecked,
  kill,
  launch,
  pickMoment,
  restart,
  resume,
  see,
  settle,
  tap,
} from '../support/app';
import { memoryScheduler } from '../support/memory-scheduler';
import { given, stored } from '../support/records';

const flip = () => tap('Daily reminder', 'switch');
const isOn = () => isChecked('switch', 'Daily reminder');

test('permission is asked only when the switch is turned on', async () => {
  await launch('/settings');
  expect(notifications.prompts).toBe(0);
  await flip();
  expect([notifications.prompts, notifications.times()]).toEqual([1, ['daily 20:0']]);
  await pickMoment('Reminder time', new Date('2025-01-15T07:45'));
  expect(notifications.times()).toEqual(['daily 7:45']);
  await flip();
  expect([isOn(), notifications.times()]).toEqual([false, []]);
});

test('a refusal turns the switch off with a note', async () => {
  notifications.answer = 'denied';
  await launch('/settings');
  await flip();
  await see(REFUSED_NOTE);
  expect([isOn(), notifications.times()]).toEqual([false, []]);
});

test('so does a later refusal, and the note is still there after a restart', async () => {
  await launch('/settings');
  await flip();
  notifications.permission = 'denied';
  await resume();
  await restart('/settings');
  await see(REFUSED_NOTE);
  expect([isOn(), notifications.times()]).toEqual([false, []]);
});

test('a lost schedule is made again, exactly once', async () => {
  await launch('/settings');
  await flip();
  notifications.scheduled.clear();
  await restart();
  await restart();
  expect(notifications.times()).toEqual(['daily 20:0']);
});

test('tapping the notification opens Log, whether or not the app was running', async () => {
  await launch('/settings');
  await flip();
  await act(() => notifications.tap());
  await settle();
  expect(formIsOpen()).toBe(true);

  await kill();
  notifications.tap();
  await launch();
  expect(formIsOpen()).toBe(true);
  await restart();
  expect(formIsOpen()).toBe(false);
});

test.each([
  ['granted', '06:30'],
  ['denied', null],
])('any scheduler follows the setting when permission is %s', async (permission, time) => {
  await given();
  const scheduler = memoryScheduler(permission);
  await setReminder(scheduler, '06:30');
  expect([scheduler.time, (await stored()).settings.reminderTime]).toEqual([time, time]);
});
