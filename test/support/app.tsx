import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState } from "react-native";

import { createTestServices } from "./testServices";
import { App } from "../../App";

const FRAME_MS = 17;

jest.useFakeTimers();

/** Advances the fake timers, which also run animations and the yields of long tasks. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services) {
  await render(<App services={services} />);
  await advanceTime(FRAME_MS);
}

/** Renders the whole App on `dataset`, by default a fresh install, and returns its services. */
export async function launchApp(dataset) {
  const services = createTestServices(dataset);
  await renderApp(services);
  return services;
}

export async function restartApp(services) {
  await screen.unmount();
  await renderApp(services);
}

async function pressElement(element) {
  await fireEvent.press(element);
  // A toast appears one frame after the render that the press causes.
  await advanceTime(FRAME_MS);
  await advanceTime(FRAME_MS);
}

export async function pressByRole(role, name) {
  await pressElement(screen.getByRole(role, { name }));
}

export async function pressButton(name) {
  await pressByRole("button", name);
}

export async function chooseMenuItem(menuButtonName, itemName) {
  await pressButton(menuButtonName);
  await pressByRole("menuitem", itemName);
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function performAccessibilityAction(element, actionName) {
  await fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(FRAME_MS);
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0];
}

export async function openTab(name) {
  await pressByRole(/^(button|tab)$/, new RegExp(`^${name}`));
}

export function getNetworkRow(name) {
  return screen.getByRole("button", { name: new RegExp(`^${name}, `) });
}

export async function openNetwork(name = "Work") {
  await pressElement(getNetworkRow(name));
}

/** Presses twice before React renders, as two taps do while the JavaScript thread is busy. */
export async function pressTwiceInOneFrame(element) {
  await act(async () => {
    element.props.onClick({});
    element.props.onClick({});
  });
  await advanceTime(FRAME_MS);
}

async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_call, index) => !results[index].value.remove.mock.lastCall);
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}

export async function sendAppToBackground() {
  await changeAppState("background");
}

export async function returnAppToForeground() {
  await changeAppState("active");
}
