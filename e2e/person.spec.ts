import { getControl, fillSearch, openScenario, restartApp, tapButton } from "./support/actions";
import { pinchCanvas } from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { openPersonEditor, openProfile, pickPhoto, tapProfileAction } from "./support/people";
import { getCenter, performTouchGesture } from "./support/touch";

test.beforeEach(({ page }) => openScenario(page));

test("a photo picked from a file is in the Profile after a restart", async ({ page }) => {
  await openPersonEditor(page, "Ben Okafor");

  await pickPhoto(page);
  await getControl(page, "img", "Photo 1").waitFor();
  await tapButton(page, "Save");
  await restartApp(page);
  await openProfile(page, "Ben Okafor");

  const photo = getControl(page, "img", "Ben Okafor, photo 1 of 1");
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test("a swipe moves the carousel to the next photo", async ({ page }) => {
  await openProfile(page, "Ana Silva");
  const { y } = await getCenter(getControl(page, "img", "Ana Silva, photo 1 of 3"));

  await performTouchGesture(page, [{ from: { x: 340, y }, to: { x: 60, y } }]);

  await expect(page.getByText("2 of 3")).toBeVisible();
  await expect(getControl(page, "img", "Ana Silva, photo 2 of 3")).toBeInViewport({ ratio: 0.99 });
});

test("the photo viewer swipes to the next photo after a pinch in and out", async ({ page }) => {
  await tapProfileAction(page, "Open Ana Silva, photo 1 of 3", "Ana Silva");
  const viewer = page.getByTestId("photo-viewer");
  const { x, y } = await getCenter(viewer);
  const firstPhoto = getControl(viewer, "img", "Ana Silva, photo 1 of 3");
  const getPhotoWidth = async () => (await firstPhoto.boundingBox()).width;

  await pinchCanvas(page, { x, y }, 2);
  await expect.poll(getPhotoWidth).toBeGreaterThan(390);
  await pinchCanvas(page, { x, y }, 0.2);
  await expect.poll(getPhotoWidth).toBe(390);
  await performTouchGesture(page, [{ from: { x: 340, y }, to: { x: 60, y } }]);

  await expect(getControl(viewer, "img", "Ana Silva, photo 2 of 3")).toBeInViewport({
    ratio: 0.99,
  });
});

test("Return moves from the name through each field to the address", async ({ page }) => {
  await openPersonEditor(page, "Ben Okafor");
  await getControl(page, "textbox", "Name").tap();

  for (const nextLabel of ["Job title", "Workplace", "Phone", "Email", "Address"]) {
    await page.keyboard.press("Enter");

    await expect(getControl(page, "textbox", nextLabel)).toBeFocused();
  }
});

test("Return adds a relative and leaves the search field ready for the next", async ({ page }) => {
  await tapProfileAction(page, "Add child", "Ben Okafor");
  await fillSearch(page, "Zoe");

  await page.keyboard.press("Enter");

  await expect(getControl(page, "checkbox", "Zoe, New person")).toBeChecked();
  await expect(page.getByRole("searchbox")).toBeFocused();
});
