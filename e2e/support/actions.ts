import { getCenter, performTouchGesture } from "./touch";

/** Matches the name of the main network of the scenario "extremes". */
export const EXTREMES_NETWORK = "Extremes.*";

/** The app shows nothing when a write completes, so a restart waits for this long. */
const WRITE_DELAY_MS = 1000;
const TRANSITION_MS = 500;

/** Opens the preview on a scenario of dev/, or on the sample networks when none is given. */
export async function openScenario(page, scenario) {
  await page.goto(scenario ? `/?scenario=${scenario}` : "/");
  await page.getByRole("heading").first().waitFor();
}

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function createPrefixPattern(prefix) {
  return new RegExp(`^${prefix}`);
}

export async function waitForHeading(page, name) {
  await getControl(page, "heading", name).waitFor();
}

export async function tapControl(page, role, name) {
  await getControl(page, role, name).tap();
}

export async function tapButton(page, name) {
  await tapControl(page, "button", name);
}

export async function chooseMenuItem(page, menuButtonName, itemName) {
  await tapButton(page, menuButtonName);
  await tapControl(page, "menuitem", itemName);
}

export async function fillField(page, label, text) {
  await getControl(page, "textbox", label).fill(text);
}

export async function fillSearch(page, query) {
  await page.getByRole("searchbox").fill(query);
}

/** Taps `buttonName`, and gives the file chooser that it opens a file with `content`. */
export async function pickFile(page, buttonName, { name, mimeType, content }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).tap();
}

export async function openSettingsItem(page, buttonName) {
  await openTab(page, "Settings");
  await tapButton(page, buttonName);
}

export function getNetworkRow(page, namePattern) {
  return getControl(page, "button", createPrefixPattern(`${namePattern}, `));
}

export async function openNetwork(page, namePattern) {
  await getNetworkRow(page, namePattern).tap();
}

export async function swipeNetworkRow(page, namePattern) {
  const from = await getCenter(getNetworkRow(page, namePattern));
  await performTouchGesture(page, [{ from, to: { x: 5, y: from.y } }]);
}

export async function openGraphMenuItem(page, itemName, networkName = "Work") {
  await openNetwork(page, networkName);
  await chooseMenuItem(page, "More", itemName);
}

export async function createNetwork(page, name) {
  await tapButton(page, /^(Create|New network)$/);
  await fillField(page, "Name", name);
  await tapButton(page, "Save");
}

export async function restartApp(page) {
  await page.waitForTimeout(WRITE_DELAY_MS);
  await page.reload();
}

export async function waitForTransitions(page) {
  await page.waitForTimeout(TRANSITION_MS);
}

export async function switchColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForTransitions(page);
}
