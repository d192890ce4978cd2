import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import { clearJournalFilters } from '@/features/journal-filter';
import { closeDatabase } from '@/shared/db';
import { AppRoot } from '@/shell';
import { device } from '../phone/device';
import { androidDialogs } from '../phone/views';

const PATIENCE = { timeout: 15_000, interval: 10 };
const appStateListeners = new Set();
const backListeners = new Set();

beforeEach(() => {
  androidDialogs.length = 0;
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export const eventually = (check) => waitFor(check, PATIENCE);

/** Lets reads, writes and the renders between them run out. */
export async function settle() {
  for (let calm = 0; calm < 2;) {
    const { steps } = device;
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    calm = steps === device.steps ? calm + 1 : 0;
  }
}

export async function launch(path = '') {
  clearJournalFilters();
  Linking.getInitialURL.mockResolvedValue(path ? `declutter:/${path}` : null);
  await render(<AppRoot />);
  await screen.findAllByRole('heading', {}, PATIENCE);
  await settle();
}

/** Ends the app without warning. */
export async function kill() {
  await screen.unmount();
  await closeDatabase();
}

export async function restart(path) {
  await kill();
  await launch(path);
}

export async function resume() {
  await act(() => appStateListeners.forEach((listener) => listener('active')));
  await settle();
}

/** What the user can reach: the open dialog or sheet, or else the screen. */
export function front() {
  const modal = screen.queryAllByTestId('modal').at(-1);
  return modal ? within(modal) : screen;
}

export const control = (role, name) => front().getByRole(role, { name });
export const field = (name) => front().getByLabelText(name);
export const see = (text) => eventually(() => expect(front().getAllByText(text)).not.toEqual([]));
export const isShown = (text) => screen.queryAllByText(text).length > 0;
export const isChecked = (role, name) => screen.queryByRole(role, { name, checked: true }) !== null;

export async function send(element, event, ...data) {
  await fireEvent(element, event, ...data);
  await settle();
}

export const tap = async (name, role = 'button') =>
  send(await eventually(() => control(role, name)), 'press');
export const choose = (name) => tap(name, 'radio');
export const tick = (name) => tap(name, 'checkbox');
export const tab = (name) => tap(name, 'tab');
export const type = (name, text) => send(field(name), 'changeText', text);

export async function addSpace(name) {
  await tap('Add space');
  await type('Space name', name);
  await tap('Add');
}

export async function startLogging(name, outcome) {
  await tap('Log item');
  await type('Item name', name);
  await choose(outcome);
}

export const formIsOpen = () => screen.queryByLabelText('Item name') !== null;

export async function save() {
  await tap('Save');
  await eventually(() => expect(formIsOpen()).toBe(false));
  await settle();
}

export async function log(name, outcome) {
  await startLogging(name, outcome);
  await save();
}

const labelOf = (element) => element.props['aria-label'] ?? element.props.accessibilityLabel;

const topOf = (element) => (element ? (element.props.style?.top ?? topOf(element.parent)) : 0);

/** In the order drawn, which for recycled list rows is not their order in the tree. */
export const allById = (id) => screen.queryAllByTestId(id).sort((a, b) => topOf(a) - topOf(b));

/** What a screen reader says for each Journal row. */
export const rows = () => allById('journal-row').map((row) => labelOf(row).replace(/\s/g, ' '));
export const rowNames = () => rows().map((label) => label.split(', ')[0]);
export const row = (name) =>
  allById('journal-row').find((found) => labelOf(found).startsWith(`${name}, `));
export const openRow = (name) => send(row(name), 'press');

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));
export const textOf = (id) => textIn(screen.getByTestId(id));
export const textsOf = (id) => allById(id).map(textIn);

/** Answers the platform’s own picker: one control on iOS, a dialog or two on Android. */
export async function pickMoment(label, moment: Date) {
  if (Platform.OS === 'ios') return void (await send(field(label), 'valueChange', {}, moment));
  if (androidDialogs.length === 0) await tap(label);
  while (androidDialogs.length > 0) {
    const { mode, value, onValueChange } = androidDialogs.shift();
    const picked = new Date(value);
    if (mode === 'date')
      picked.setFullYear(moment.getFullYear(), moment.getMonth(), moment.getDate());
    else picked.setHours(moment.getHours(), moment.getMinutes(), 0, 0);
    await act(() => onValueChange({}, picked));
    await settle();
  }
}

/** Android's back button, or the swipe that iOS reports when a screen has asked to block it. */
export async function goBackNatively() {
  if (Platform.OS === 'ios') {
    const [guarded] = screen.container.queryAll((node) => node.props.preventNativeDismiss === true);
    return send(guarded, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
  await act(() => [...backListeners].reverse().some((listener) => listener()));
  await settle();
}

export { screen };
