import { act } from '@testing-library/react-native';
import { device } from '../phone/device';
import { allById, choose, launch, see, settle, tap, textsOf, tick } from '../support/app';
import { given, stored } from '../support/records';
import { anEntry, aTask } from '../support/sample-home';

const coat = anEntry('Coat', { outcome: 'donate', loggedAt: '2026-06-07T09:00:00Z' });
const lamp = anEntry('Lamp', { outcome: 'sell' });

beforeEach(async () => {
  await given({
    entries: [lamp, coat],
    followThroughs: [aTask(lamp), aTask(coat, { nextStep: 'Drop off' })],
  });
  await launch('/follow-through');
});

test('the longest wait comes first, and a row opens its entry', async () => {
  expect(textsOf('task-row')).toEqual([
    expect.stringContaining('Coat'),
    expect.stringContaining('Lamp'),
  ]);
  await tap('Coat, Donate, Drop off, Waiting 3 days');
  await see('Sunday, June 7, 9:00 AM');
});

test('a swipe completes a task, and Reopen brings it back', async () => {
  let swipeable = allById('task-row')[0].unstable_fiber;
  while (!swipeable.memoizedProps?.onSwipeableWillOpen) swipeable = swipeable.return;
  await act(() => swipeable.memoizedProps.onSwipeableWillOpen('right'));
  await settle();
  await see('Completed “Coat”');
  await choose('Completed');
  await see(/after 3 days/);
  await tap('Reopen');
  expect((await stored()).followThroughs).toMatchObject([
    { status: 'todo' },
    { status: 'todo', completedAt: null },
  ]);
});

test('a failed write leaves the task in To do, with a toast', async () => {
  device.failOn(/UPDATE tasks/);
  await tick('Complete Coat');
  await see(/could not be saved/);
  expect(allById('task-row')).toHaveLength(2);
});
