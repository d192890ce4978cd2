import { setClock } from '../phone/clock';
import {
  choose,
  eventually,
  launch,
  resume,
  rows,
  see,
  tab,
  tap,
  textOf,
  textsOf,
} from '../support/app';
import { given } from '../support/records';
import { anEntry, aSpace, aTask } from '../support/sample-home';

const loggedAt = (...times) => times.map((time) => anEntry('Mug', { loggedAt: time }));
const today = () => [textOf('today-count'), textOf('today-streak')];

test('Today turns over at midnight while open, and on resume', async () => {
  await given({ entries: loggedAt('2026-06-09T10:00:00Z', '2026-06-10T10:00:00Z') });
  setClock('2026-06-10T23:50');
  await launch();
  expect(today()).toEqual(['1', '2']);
  await see('1 item today: goal met');

  setClock('2026-06-10T23:59:59.700');
  await resume();
  await see('Thursday, June 11');
  await eventually(() => expect(today()).toEqual(['0', '2']));

  setClock('2026-06-12T08:00');
  await resume();
  expect(today()).toEqual(['0', '0']);
});

test('a short day counts as a day, for the streak and for waiting', async () => {
  setClock('2026-03-30T00:30', 'Europe/Berlin');
  const entries = loggedAt(
    '2026-03-28T12:00:00+01:00',
    '2026-03-29T12:00:00+02:00',
    '2026-03-30T00:10:00+02:00',
  );
  await given({ entries, followThroughs: [aTask(entries[1])] });
  await launch();
  expect(today()).toEqual(['1', '3']);
  await tap('To do: 1 waiting');
  expect(textsOf('task-row')).toEqual([expect.stringContaining('Waiting 1 day')]);
});

test('travel neither regroups history nor breaks a streak', async () => {
  setClock('2026-06-12T09:00', 'America/New_York');
  await given({
    entries: loggedAt(...['09T08', '10T23', '11T23'].map((time) => `2026-06-${time}:00:00-07:00`)),
  });
  await launch();
  expect(today()).toEqual(['0', '3']);
  await tab('Journal');
  expect(rows()).toEqual(['Mug, Trash, 11:00 PM', 'Mug, Trash, 11:00 PM', 'Mug, Trash, 8:00 AM']);
});

test('switching the week start changes the count with no restart', async () => {
  setClock('2026-06-08T18:00');
  await given({
    entries: loggedAt(...['06', '07', '08'].map((day) => `2026-06-${day}T10:00:00Z`)),
  });
  await launch('/progress');
  expect(textOf('count-week')).toBe('1');
  await tab('Today');
  await tap('Settings');
  await choose('Sunday');
  await tap('Back');
  await tab('Progress');
  expect(textOf('count-week')).toBe('2');
});

test('Progress totals values, counts items without one, and lists spaces touched', async () => {
  const [shed, hall] = [aSpace('Shed'), aSpace('Hall')];
  const worth = (outcome, valueCents) =>
    anEntry('Thing', { outcome, valueCents, spaceId: shed.id });
  await given({
    spaces: [hall, shed],
    entries: [
      worth('sell', 1999),
      worth('sell', null),
      worth('donate', 0),
      worth('donate', 501),
      anEntry('Rag'),
    ],
  });
  await launch('/progress');
  expect(['value-sell', 'value-donate', 'value-total'].map(textOf)).toEqual([
    '$19.99',
    '$5.01',
    '$25.00',
  ]);
  expect(textOf('outcome-donate')).toContain('2 · 40%');
  await see('1 item without value');
  await see('4 items');
});
