import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;
type TestElement = ReturnType<typeof screen.getByRole>;

const FRAME_MS = 16;
/** A save writes, closes its form, and then refreshes the screen below. */
const RENDER_PASS_COUNT = 3;

/** Runs pending promises, effects and short timers, and advances the clock by `durationMs`. */
export async function flushUpdates(durationMs = 0): Promise<void> {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(pass === 0 ? durationMs : FRAME_MS));
  }
}

export async function pressElement(element: TestElement): Promise<void> {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name: Name): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

/** Selects a segment, a chip, a calendar day or an option of a sheet. */
export function selectOption(name: Name): Promise<void> {
  return pressElement(screen.getByRole('radio', { name }));
}

/** On iOS a tab is a button. The tab bar follows the screen's own buttons. */
export function openTab(name: Name): Promise<void> {
  return pressElement(screen.getAllByRole('button', { name }).at(-1)!);
}

export async function enterText(label: Name, text: string): Promise<void> {
  const input = screen.getAllByLabelText(label).find((element) => element.props.onChangeText);
  fireEvent.changeText(input!, text);
  await flushUpdates();
}

/** Uses the screen reader's equivalent of swiping a row. */
export async function requestRowDeletion(name: Name): Promise<void> {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

/** Keeps the log of a failure that the test provokes out of the test output. */
export function silenceNextErrorLog(): void {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
}
