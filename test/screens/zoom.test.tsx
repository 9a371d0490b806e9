import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { pressButton } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { CANVAS_SIZE, layOutView, panCanvas, pinchCanvas } from "@test/graph";
import { launchProfile } from "@test/profile";

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId("zoomable-content")).transform);
}

describe("the photo viewer", () => {
  beforeEach(async () => {
    const people = [buildPerson("Ana", { photoUris: ["photos/a.jpg", "photos/b.jpg"] })];
    await launchProfile(buildDataset({ people }));
    await pressButton("Open Ana, photo 1 of 2");
    await layOutView("photo-viewer", CANVAS_SIZE.height);
  });

  test("magnifies the photo on a pinch", async () => {
    await pinchCanvas(2);

    expect(getTransform().scale).toBe(2);
  });

  test("does not shrink the photo below its fitted size", async () => {
    await pinchCanvas(0.5);

    expect(getTransform().scale).toBe(1);
  });

  test("stops a pan at the edge", async () => {
    await pinchCanvas(2);

    await panCanvas({ x: 1000, y: 0 });

    expect(getTransform().translateX).toBe(CANVAS_SIZE.width / 4);
  });

  test("follows a pan back from the edge at once", async () => {
    await pinchCanvas(2);
    await panCanvas({ x: 1000, y: 0 });

    await panCanvas({ x: -40, y: 0 });

    expect(getTransform().translateX).toBe(CANVAS_SIZE.width / 4 - 20);
  });

  test("does not swipe to another photo while zoomed", async () => {
    await pinchCanvas(2);

    const [pager] = screen.getByTestId("photo-viewer").queryAll(({ props }) => props.pagingEnabled);
    expect(pager).toHaveProp("scrollEnabled", false);
  });
});
