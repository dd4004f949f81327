import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app/App';

import { createPhone } from './fakes/phone';

export async function launchApp(phone = createPhone()) {
  await render(<App services={phone.services} />);
  if (phone.isSetupDue) await pressButton(/^(Skip|דילוג)$/);
  phone.isSetupDue = false;
  return phone;
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function openBook(categoryTitle, bookTitle) {
  await pressButton(new RegExp(`^${categoryTitle},`));
  await pressButton(bookTitle);
}

/** Launches the app and walks to Genesis 1, then waits for the commentaries of all cycles. */
export async function openGenesis(phone = createPhone()) {
  await launchApp(phone);
  await openBook('Tanakh', 'Genesis');
  await pressButton('Start reading');
  await screen.findByText(/^End of Genesis 1\./);
  await waitFor(() =>
    expect(phone.server.requestPaths.filter((path) => path === '/sections/genesis.1')).toHaveLength(2),
  );
  await flushUpdates();
  return phone;
}

/** Runs the promise callbacks and zero-delay timers that are already queued. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Returns the accessible element of a paragraph, counted from 1. On Android a replaced one precedes it briefly. */
export function getParagraph(paragraphNumber) {
  return within(screen.getByTestId(`paragraph-${paragraphNumber - 1}`))
    .getAllByRole('article')
    .at(-1);
}

export function getParagraphLabel(paragraphNumber) {
  return getParagraph(paragraphNumber).props.accessibilityLabel;
}

/** Sends the screen reader's activate command in the way that the platform delivers it. */
export async function activateElement(element) {
  if (Platform.OS === 'ios') {
    await fireEvent(element, 'accessibilityTap');
  } else {
    expect(element.props.accessibilityActions).toContainEqual({ name: 'activate' });
    await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  }
}

export async function pressCycleChord(paragraphNumber, pressCount = 1) {
  for (let press = 0; press < pressCount; press += 1) await activateElement(getParagraph(paragraphNumber));
}

/** Sends Space + dots 1-2: on iOS the escape gesture, which bubbles to the nearest handler, and on Android Back. */
export async function pressEscapeChord(phone, paragraphNumber) {
  if (Platform.OS === 'ios') {
    let element = getParagraph(paragraphNumber);
    while (!element.props.onAccessibilityEscape) element = element.parent;
    await act(() => void element.props.onAccessibilityEscape());
  } else {
    await act(() => void phone.backListeners.findLast((listener) => listener()));
  }
}

/** Returns the label of the element on which the app last put the screen reader's cursor. */
export function getFocusedLabel() {
  const [view] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? [];
  return view?.props.accessibilityLabel ?? view?.props['aria-label'];
}

export async function moveToBackground(phone) {
  await act(() => phone.appStateListeners.forEach((listener) => listener('background')));
}

/** Kills the app, so that nothing more is stored, and launches it again. */
export async function relaunchApp(phone) {
  phone.storage.mode = 'unresponsive';
  await screen.unmount();
  phone.storage.mode = 'working';
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  await launchApp(phone);
}

export async function setConnected(phone, isConnected) {
  phone.server.mode = isConnected ? 'online' : 'offline';
  await act(() => phone.networkListeners.forEach((listener) => listener(isConnected)));
}

/** Lays the Reader out with a 600-point viewport and paragraphs of `paragraphHeight` points. */
export async function layOutParagraphs(paragraphHeight) {
  await fireEvent(screen.getByTestId('section'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  const paragraphs = screen.getAllByTestId(/^paragraph-/);
  await act(() => {
    for (const paragraph of paragraphs)
      paragraph.props.onLayout({ nativeEvent: { layout: { height: paragraphHeight } } });
  });
  await act(() => new Promise(requestAnimationFrame));
}

export async function scrollSection(y) {
  await fireEvent.scroll(screen.getByTestId('section'), { nativeEvent: { contentOffset: { y } } });
}

export async function swipeSection(translationX) {
  await act(() => {
    const gesture = createGestureController('sectionSwipe');
    gesture.begin();
    gesture.activate({ translationX });
    gesture.end({ translationX });
  });
}

export async function runCustomAction(element, label) {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

export async function pressKey(phone, code, modifiers = {}) {
  await act(() => [...phone.keyListeners].forEach((listener) => listener({ code, ...modifiers })));
}

export async function openLink(phone, url) {
  await act(() => phone.linkListeners.forEach((listener) => listener({ url })));
}

/** Reports that the screen reader's cursor has landed on a paragraph. */
export async function moveCursor(paragraphNumber) {
  const nativeId = getParagraph(paragraphNumber).props.nativeID;
  await fireEvent(screen.getByTestId('readerView'), 'elementFocus', { nativeEvent: { nativeId } });
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function downloadGenesis(phone = createPhone()) {
  await launchApp(phone);
  await openBook('Tanakh', 'Genesis');
  await pressButton(/^Download,/);
  await screen.findByLabelText(/^On your phone/);
  return phone;
}
