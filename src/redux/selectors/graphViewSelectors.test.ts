import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildGroup,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { createTestStore } from "@test/testStore";

import { deleteCustomType, deletePeople } from "../actions";
import {
  selectGraphEmphasis,
  selectLegendTypes,
  selectVisibleConnections,
} from "./graphViewSelectors";
import { selectCameraRequest, toggleFilterType, toggleStrongOnly } from "../slices/graphViewSlice";
import { deleteConnection, saveConnection } from "../thunks/connectionThunks";
import { showHighlight } from "../thunks/graphViewThunks";
import { deleteGroup } from "../thunks/groupThunks";
import { createPerson, movePerson } from "../thunks/personThunks";

const DATASET = buildDataset({
  customTypes: [buildCustomType("Band")],
  people: ["Ana", "Ben", "Cleo", "Dev", "Eli", "Tom"].map((name) =>
    buildPerson(name, { groupIds: ["Cleo", "Dev"].includes(name) ? ["choir"] : [] }),
  ),
  groups: [buildGroup("Choir")],
  connections: [
    buildConnection("ana", "ben", { typeId: "family" }),
    buildConnection("ana", "cleo", { typeId: "family", strength: "weak" }),
    buildConnection("ben", "cleo"),
    buildConnection("cleo", "dev", { typeId: "band" }),
    buildConnection("dev", "eli"),
  ],
});

const FOCUS = { kind: "focus", personId: "ana", stepCount: 1 };
const PATH = { kind: "path", sourceId: "ana", targetId: "dev", pathIndex: 0 };
const GROUP = { kind: "group", groupId: "choir" };
const SUGGESTION = { kind: "people", personIds: ["cleo", "dev"] };

function toggleType(typeId) {
  return toggleFilterType({ networkId: NETWORK_ID, typeId });
}

async function computeState(...actions) {
  const { dispatch, getState } = await createTestStore(DATASET);
  for (const action of actions) dispatch(action);
  return getState();
}

function getIds(records) {
  return records.map((record) => record.id);
}

function getSubgraphIds(state) {
  const { personIds, connectionIds } = selectGraphEmphasis(state, NETWORK_ID).subgraph;
  return { personIds: [...personIds], connectionIds: [...connectionIds] };
}

describe("the filter", () => {
  test("shows the connections of any selected type", async () => {
    const state = await computeState(toggleType("family"), toggleType("band"));

    expect(getIds(selectVisibleConnections(state, NETWORK_ID))).toEqual([
      "ana-ben",
      "ana-cleo",
      "cleo-dev",
    ]);
  });

  test("combines Strong only with the selected types", async () => {
    const state = await computeState(toggleType("family"), toggleStrongOnly(NETWORK_ID));

    expect(getIds(selectVisibleConnections(state, NETWORK_ID))).toEqual(["ana-ben"]);
  });

  test.each([
    ["its type is deselected", toggleType("band")],
    ["its type is deleted", deleteCustomType("band")],
    ["a highlight is shown", showHighlight(NETWORK_ID, FOCUS)],
    ["it would hide a new connection", saveConnection(NETWORK_ID, buildConnection("ana", "tom"))],
  ])("is cleared when %s", async (_description, action) => {
    const state = await computeState(toggleType("band"), action);

    expect(getIds(selectVisibleConnections(state, NETWORK_ID))).toEqual(
      getIds(state.contents[NETWORK_ID].connections),
    );
  });
});

describe("the legend", () => {
  test("has only the types in use, in the order of Settings", async () => {
    const state = await computeState(deleteConnection(buildConnection("cleo", "dev")));

    expect(getIds(selectLegendTypes(state, NETWORK_ID))).toEqual(["personal", "family"]);
  });

  test("keeps a selected type that is no longer in use", async () => {
    const state = await computeState(
      toggleType("band"),
      deleteConnection(buildConnection("cleo", "dev")),
    );

    expect(getIds(selectLegendTypes(state, NETWORK_ID))).toContain("band");
  });
});

describe("the emphasis", () => {
  test.each([
    [
      "a direct focus",
      FOCUS,
      { personIds: ["ana", "ben", "cleo"], connectionIds: ["ana-ben", "ana-cleo"] },
    ],
    [
      "a focus of two steps",
      { ...FOCUS, stepCount: 2 },
      {
        personIds: ["ana", "ben", "cleo", "dev"],
        connectionIds: ["ana-ben", "ana-cleo", "ben-cleo", "cleo-dev"],
      },
    ],
    [
      "the strongest path",
      PATH,
      {
        personIds: ["ana", "ben", "cleo", "dev"],
        connectionIds: ["ana-ben", "ben-cleo", "cleo-dev"],
      },
    ],
    [
      "the shortest path",
      { ...PATH, pathIndex: 1 },
      { personIds: ["ana", "cleo", "dev"], connectionIds: ["ana-cleo", "cleo-dev"] },
    ],
    [
      "the two ends of a missing path",
      { ...PATH, targetId: "tom" },
      { personIds: ["ana", "tom"], connectionIds: [] },
    ],
    ["a group", GROUP, { personIds: ["cleo", "dev"], connectionIds: ["cleo-dev"] }],
  ])("covers %s", async (_description, highlight, expectedIds) => {
    const state = await computeState(showHighlight(NETWORK_ID, highlight));

    expect(getSubgraphIds(state)).toEqual(expectedIds);
  });

  test("of a located person dims nobody", async () => {
    const state = await computeState(
      showHighlight(NETWORK_ID, { kind: "person", personId: "tom" }),
    );

    expect(selectGraphEmphasis(state, NETWORK_ID)).toEqual({ selectedPersonIds: ["tom"] });
  });

  test("is fitted into view", async () => {
    const state = await computeState(showHighlight(NETWORK_ID, FOCUS));

    expect(getIds(selectCameraRequest(state, NETWORK_ID).positions)).toEqual([
      "ana",
      "ben",
      "cleo",
    ]);
  });

  test.each([FOCUS, PATH, GROUP])(
    "of a $kind is not recomputed after a drag",
    async (highlight) => {
      const { dispatch, getState } = await createTestStore(DATASET);
      dispatch(showHighlight(NETWORK_ID, highlight));
      const emphasis = selectGraphEmphasis(getState(), NETWORK_ID);

      dispatch(movePerson(NETWORK_ID, { id: "cleo", x: 50, y: 50 }));

      expect(selectGraphEmphasis(getState(), NETWORK_ID)).toBe(emphasis);
    },
  );

  test("of a group ends when the group is deleted", async () => {
    const state = await computeState(
      showHighlight(NETWORK_ID, GROUP),
      deleteGroup(buildGroup("Choir")),
    );

    expect(selectGraphEmphasis(state, NETWORK_ID)).toBeUndefined();
  });

  test.each([FOCUS, PATH, SUGGESTION])(
    "of a $kind ends when its subject is deleted",
    async (highlight) => {
      const state = await computeState(
        showHighlight(NETWORK_ID, highlight),
        deletePeople({ networkId: NETWORK_ID, personIds: ["ana", "cleo", "dev"] }),
      );

      expect(selectGraphEmphasis(state, NETWORK_ID)).toBeUndefined();
    },
  );

  test("of a group omits a deleted member", async () => {
    const state = await computeState(
      showHighlight(NETWORK_ID, GROUP),
      deletePeople({ networkId: NETWORK_ID, personIds: ["cleo"] }),
    );

    expect(getSubgraphIds(state)).toEqual({ personIds: ["dev"], connectionIds: [] });
  });

  test("falls back to the strongest path when the shortest one is deleted", async () => {
    const state = await computeState(
      showHighlight(NETWORK_ID, { ...PATH, pathIndex: 1 }),
      deleteConnection(buildConnection("ana", "cleo")),
    );

    expect(getSubgraphIds(state)).toEqual({
      personIds: ["ana", "ben", "cleo", "dev"],
      connectionIds: ["ana-ben", "ben-cleo", "cleo-dev"],
    });
  });

  test("ends when it would dim a new person", async () => {
    const state = await computeState(
      showHighlight(NETWORK_ID, FOCUS),
      createPerson(NETWORK_ID, buildPerson("Zoe")),
    );

    expect(selectGraphEmphasis(state, NETWORK_ID)).toBeUndefined();
  });
});
