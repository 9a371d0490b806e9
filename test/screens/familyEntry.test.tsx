import { fireEvent, screen } from "@testing-library/react-native";

import { getPairKey, remapEndpoints } from "@/lib/model/connections";
import { chooseMenuItem, pressButton, typeText } from "@test/app";
import { buildDataset } from "@test/factories";
import { launchGraph } from "@test/graph";
import { submitName } from "@test/profile";
import { parseRoles } from "@test/roleConnections";

const MAX_TAP_COUNT = 65;

const FAMILY_ROLES = `
  June~Edith June=Walter June,Walter>Alice,Ben,Tom Rosa=Luis Rosa,Luis>Maria,Elena,Diego
  Alice=Sam Alice,Sam>Ivy,Noah Ben=Karen Ben,Karen>Jake,Emma Tom=Maria Tom,Maria>Sofia,Leo
  Elena=Omar Elena,Omar>Nina,Hugo Diego=Mei Diego,Mei>Lucas,Pia,Wei`;

const openProfile = (name) => pressButton(`Open profile of ${name}`);

/** A field that does not take the focus by itself costs a tap. */
async function focusField(label) {
  const field = screen.getByLabelText(label);
  if (!field.props.autoFocus) await fireEvent.press(field);
}

async function addRelatives(roleNoun, ...names) {
  await pressButton(`Add ${roleNoun}`);
  await focusField("Search");
  for (const name of names) await submitName(name);
  await pressButton("Save");
}

async function addHousehold(name, partnerName, ...childNames) {
  await openProfile(name);
  await addRelatives("partner", partnerName);
  await addRelatives("child", ...childNames);
}

async function enterFamily() {
  await chooseMenuItem("Add person", "New person");
  await focusField("Name");
  await typeText("Name", "June");
  await pressButton("Save");
  await pressButton("Search people");
  await pressButton(/^June, /);
  await addRelatives("sibling", "Edith");
  await addRelatives("partner", "Walter");
  await addRelatives("child", "Alice", "Ben", "Tom");
  await addHousehold("Alice", "Sam", "Ivy", "Noah");
  await pressButton("Back");
  await addHousehold("Ben", "Karen", "Jake", "Emma");
  await pressButton("Back");
  await addHousehold("Tom", "Maria", "Sofia", "Leo");
  await openProfile("Maria");
  await addRelatives("parent", "Rosa", "Luis");
  await addHousehold("Rosa", "Luis", "Elena", "Diego");
  await addHousehold("Elena", "Omar", "Nina", "Hugo");
  await pressButton("Back");
  await addHousehold("Diego", "Mei", "Lucas", "Pia", "Wei");
}

/** Returns sorted texts such as "June|Tom parent June". */
function describeRoles(connections) {
  return connections.map((item) => `${getPairKey(item)} ${item.role} ${item.fromPersonId}`).sort();
}

describe("a three-generation family of 26, entered into an empty network,", () => {
  test("is stored with every role and its direction", async () => {
    const { repository } = await launchGraph(buildDataset());

    await enterFamily();

    const { people, connections } = await repository.loadDataset();
    const getName = (personId) => people.find(({ id }) => id === personId).name;
    const namedConnections = connections.map((item) => remapEndpoints(item, getName));
    expect(people).toHaveLength(26);
    expect(describeRoles(namedConnections)).toEqual(describeRoles(parseRoles(FAMILY_ROLES)));
  });

  test("takes at most 65 taps", async () => {
    await launchGraph(buildDataset());
    const pressSpy = jest.spyOn(fireEvent, "press");

    await enterFamily();

    expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });
});
