import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Journal } from '@/db/journal';
import { startTranslations } from '@/i18n';
import { Root } from '@/navigation/Root';
import { launch } from '@/state/launch';

import { testJournal } from './journal';
import { fakePorts, type FakePorts } from './ports';

startTranslations();

export function setWindow(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

beforeEach(() => {
  jest.useFakeTimers();
  setWindow(390, 844);
});
afterEach(() => jest.clearAllTimers());

/** Runs the timers and promises of the next moments. The injected clock does not move. */
export function settle(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the whole app on whatever the device holds. */
export async function launchApp(ports: FakePorts) {
  const launched = launch(ports);
  await render(<Root launch={launched} />);
  await settle();
  return launched;
}

/** Launches the app on a journal with the default prompts, and whatever `given` adds. */
export async function openApp({
  ports = fakePorts(),
  given,
}: { ports?: FakePorts; given?: (journal: Journal) => Promise<unknown> } = {}) {
  const { journal } = await testJournal(ports);
  await given?.(journal);
  const state = (await launchApp(ports)).getState();
  if (state.stage !== 'open') throw new Error(`The app did not open: ${JSON.stringify(state)}`);
  return { ...state.services, ports };
}

export async function press(
  role: string,
  name: string | RegExp,
  scope: Pick<typeof screen, 'getByRole'> = screen
) {
  await fireEvent.press(scope.getByRole(role, { name }));
  await settle();
}

/** The text field of that name. */
export function field(name: string) {
  const found = screen.getAllByLabelText(name).find(({ type }) => type === 'TextInput');
  if (!found) throw new Error(`No field is named ${name}`);
  return found;
}

/** Queries within the card of that name. */
export function card(name: string) {
  const found = screen.getAllByLabelText(name).find(({ props }) => props.role === 'group');
  if (!found) throw new Error(`No card is named ${name}`);
  return within(found);
}

/** Brings the app to the front, at a later local time if one is given. */
export async function returnToApp(ports: FakePorts, time?: string) {
  if (time) ports.clock.set(time);
  await act(async () => ports.watchForeground.emit(true));
  await settle();
}
