import { screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";

import { chooseMenuItem, pressButton } from "@test/app";
import { buildConnection, buildDataset, buildNetwork } from "@test/factories";
import {
  CANVAS_CENTER,
  CANVAS_SIZE,
  dragPerson,
  getNodePosition,
  getZoom,
  launchGraph,
  startPinch,
  startTouch,
} from "@test/graph";
import { loadFirstPerson } from "@test/profile";
import { buildPeopleAt } from "@test/scenes";

const DATASET = buildDataset({
  people: buildPeopleAt({ Ana: [0, 0], Ben: [160, 0], Cy: [0, 200] }),
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
});

function launchAtZoom(zoom) {
  const networks = [buildNetwork("Work", { viewport: { x: 0, y: 0, zoom } })];
  return launchGraph({ ...DATASET, networks });
}

describe("a drag", () => {
  test("on a name moves its person", async () => {
    const services = await launchGraph(DATASET);
    const touch = await startTouch({ x: CANVAS_CENTER.x, y: CANVAS_CENTER.y + 42 });

    await touch.movePointer({ x: -50, y: 0 });
    await touch.releasePointer();

    expect(await loadFirstPerson(services)).toMatchObject({ x: -50, y: 0 });
  });

  test("draws its lines at 1.25 pixels per point", async () => {
    await launchGraph(DATASET);
    const touch = await startTouch(getNodePosition("Ana"));

    await touch.movePointer({ x: -50, y: 0 });

    const { width } = screen.getByTestId("drag-surface", { hidden: true }).props;
    expect(width).toBe(Math.ceil((1.25 * CANVAS_SIZE.width) / PixelRatio.get()));
  });

  test("saves the distance in world units", async () => {
    const services = await launchAtZoom(2);

    await dragPerson("Ana", { x: 40, y: -80 });

    expect(await loadFirstPerson(services)).toMatchObject({ x: 20, y: -40 });
  });

  test("plays one haptic", async () => {
    const { system } = await launchGraph(DATASET);

    await dragPerson("Ana", { x: 40, y: 0 });

    expect(system.playLightHaptic).toHaveBeenCalledTimes(1);
  });

  test("moves no node below 0.3×", async () => {
    const services = await launchAtZoom(0.25);

    await dragPerson("Ana", { x: 40, y: 0 });

    expect(await loadFirstPerson(services)).toMatchObject({ x: 0, y: 0 });
  });

  test("moves a node below 0.3× after a long press", async () => {
    const services = await launchAtZoom(0.25);
    const touch = await startTouch(getNodePosition("Ana"));

    await touch.activateLongPress();
    await touch.movePointer({ x: 0, y: -40 });
    await touch.releasePointer();

    expect(await loadFirstPerson(services)).toMatchObject({ x: 0, y: -160 });
  });

  test("ends at its current position when a pinch starts", async () => {
    const services = await launchGraph(DATASET);
    const touch = await startTouch(getNodePosition("Ana"));
    await touch.movePointer({ x: 30, y: 0 });

    const pinch = await startPinch();
    await pinch.setScale(2);
    await touch.movePointer({ x: 90, y: 0 });
    await touch.releasePointer();

    expect(getZoom()).toBe(2);
    expect(await loadFirstPerson(services)).toMatchObject({ x: 30, y: 0 });
  });
});

describe("during a drag of Ben,", () => {
  async function dragBenWithEdit(editNetwork) {
    const touch = await startTouch(getNodePosition("Ben"));
    await touch.movePointer({ x: 0, y: -20 });
    await editNetwork();
    await touch.movePointer({ x: 0, y: -40 });
    await touch.releasePointer();
  }

  async function deletePerson(name) {
    await pressButton("Search people");
    await pressButton(new RegExp(`^${name}`));
    await chooseMenuItem("More", "Delete");
  }

  async function loadPositions({ repository }) {
    const { people } = await repository.loadDataset();
    return Object.fromEntries(people.map(({ name, x, y }) => [name, [x, y]]));
  }

  test("deleting an earlier person does not change who moves", async () => {
    const services = await launchGraph(DATASET);

    await dragBenWithEdit(() => deletePerson("Ana"));

    expect(await loadPositions(services)).toEqual({ Ben: [160, -40], Cy: [0, 200] });
  });

  test("deleting Ben moves nobody", async () => {
    const services = await launchGraph(DATASET);

    await dragBenWithEdit(() => deletePerson("Ben"));

    expect(await loadPositions(services)).toEqual({ Ana: [0, 0], Cy: [0, 200] });
  });

  test("an Undo applies, and so does the drag", async () => {
    const services = await launchGraph(DATASET);
    await dragPerson("Ana", { x: -30, y: 0 });

    await dragBenWithEdit(() => pressButton(/^Undo/));

    expect(await loadPositions(services)).toEqual({ Ana: [0, 0], Ben: [160, -40], Cy: [0, 200] });
  });
});
