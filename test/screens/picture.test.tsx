import { fireEvent, screen, within } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import {
  advanceTime,
  chooseMenuItem,
  launchApp,
  openNetwork,
  pressButton,
  pressByRole,
  pressTwiceInOneFrame,
} from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { CANVAS_SIZE, layOutView, pinchCanvas } from "@test/graph";
import { CAPTURED_BYTES } from "@test/testCaptureService";
import { recordSharedFiles } from "@test/testFiles";

const HIDDEN = { includeHiddenElements: true };
const PRIVATE_FIELDS = {
  phone: "555 0142",
  email: "ana@example.com",
  address: "1 Mill Lane",
  notes: "Owes me a book",
};

const DATASET = buildDataset({
  people: [
    buildPerson("Ana", { ...PRIVATE_FIELDS, isMe: true }),
    buildPerson("Ben", { x: 200 }),
    buildPerson("Cleo", { y: 200 }),
  ],
  connections: [
    buildConnection("ana", "ben", { typeId: "family", role: "parent", fromPersonId: "ana" }),
    buildConnection("ana", "cleo", { strength: "weak", label: "Choir" }),
  ],
});
const PHOTO_DATASET = buildDataset({
  people: [buildPerson("Ana", { photoUris: ["photos/a.jpg"] })],
});

async function launchGraph(dataset = DATASET) {
  const services = await launchApp(dataset);
  await openNetwork();
  return services;
}

async function waitForCapture() {
  // The picture is computed, mounted and captured in three tasks.
  for (let taskIndex = 0; taskIndex < 3; taskIndex++) await advanceTime(50);
}

async function openPicture() {
  await chooseMenuItem("More", "Share as a picture");
  await waitForCapture();
}

/** Keeps the captured view mounted. */
function suspendCapture({ capture }) {
  capture.captureView.mockReturnValue(new Promise(() => {}));
}

function listPictureTexts() {
  const texts = within(screen.getByTestId("picture", HIDDEN)).getAllByText(/./, HIDDEN);
  return texts.map(({ props }) => props.children.replaceAll("\u00a0", " ")).sort();
}

function getPhoto() {
  return within(screen.getByTestId("picture", HIDDEN)).getByLabelText("Photo of Ana", HIDDEN);
}

test("a pinch magnifies the preview", async () => {
  await launchGraph();
  await openPicture();
  await layOutView("picture-preview", CANVAS_SIZE.height);

  await pinchCanvas(3);

  const { transform } = getAnimatedStyle(screen.getByTestId("zoomable-content"));
  expect(transform).toContainEqual({ scale: 3 });
});

test("Share picture sends the capture as a PNG that is named after the network", async () => {
  const sharedFiles = recordSharedFiles(await launchGraph());
  await openPicture();

  await pressButton("Share picture");

  expect(sharedFiles).toEqual([{ name: "Work.png", mimeType: "image/png", bytes: CAPTURED_BYTES }]);
});

test("a double tap opens one share sheet", async () => {
  const { files } = await launchGraph();
  await openPicture();

  await pressTwiceInOneFrame(screen.getByRole("button", { name: "Share picture" }));

  expect(files.shareFile).toHaveBeenCalledTimes(1);
});

test("the picture has a title, names, labels and a legend, and no private field", async () => {
  suspendCapture(await launchGraph());

  await openPicture();

  expect(listPictureTexts()).toEqual(
    [
      ["💼 Work", "3 people · 2 connections"],
      ["A", "Ana", "B", "Ben", "C", "Cleo", "Choir"],
      ["Personal", "Family", "Weak", "Parent to child"],
    ]
      .flat()
      .sort(),
  );
});

describe("with a filter", () => {
  beforeEach(async () => {
    suspendCapture(await launchGraph());
    await pressByRole("checkbox", "Strong only");
    await openPicture();
  });

  test("the picture at first leaves out the people outside it", () => {
    expect(listPictureTexts()).not.toContain("Cleo");
  });

  test("Whole network draws everyone", async () => {
    await pressByRole("tab", "Whole network");
    await waitForCapture();

    expect(listPictureTexts()).toContain("Cleo");
  });
});

test("Tree shares its own people, and names the user", async () => {
  suspendCapture(await launchGraph());
  await chooseMenuItem("More", "Tree");

  await pressButton("Share as a picture");
  await waitForCapture();

  expect(listPictureTexts()).toEqual(
    [
      "💼 Work",
      "Around Ana · 2 people",
      "A",
      "Ana",
      "B",
      "Ben",
      "Parents, children and siblings",
    ].sort(),
  );
});

test.each(["display", "error"])("the capture waits for a photo's %s event", async (eventName) => {
  const { capture } = await launchGraph(PHOTO_DATASET);
  await openPicture();
  expect(capture.captureView).not.toHaveBeenCalled();

  await fireEvent(getPhoto(), eventName, { nativeEvent: {} });
  await waitForCapture();

  expect(capture.captureView).toHaveBeenCalledTimes(1);
});

test("a photo that never loads fails the picture after 30 seconds", async () => {
  await launchGraph(PHOTO_DATASET);
  await openPicture();

  await advanceTime(29_000);
  expect(screen.getByText("Drawing your picture…")).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText("Couldn't make the picture")).toBeOnTheScreen();
});

test("Try again repeats a failed capture", async () => {
  const { capture } = await launchGraph();
  capture.captureView.mockRejectedValueOnce(new Error("Failed to capture view snapshot"));
  await openPicture();

  await pressButton("Try again");
  await waitForCapture();

  expect(screen.getByRole("button", { name: "Share picture" })).toBeEnabled();
});

test("Close deletes the captured file", async () => {
  const { capture } = await launchGraph();
  await openPicture();
  const image = await capture.captureView.mock.results[0].value;
  expect(image.releaseImage).not.toHaveBeenCalled();

  await pressButton("Close");

  expect(image.releaseImage).toHaveBeenCalledTimes(1);
});

test("an empty network has nothing to draw", async () => {
  await launchGraph(buildDataset());

  await openPicture();

  expect(screen.getByText("Nothing to draw yet")).toBeOnTheScreen();
});
