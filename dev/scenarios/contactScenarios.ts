import { addDelay, rejectRead } from "./faults";
import { NETWORK_SCENARIOS } from "./networkScenarios";
import type { ScenariosByName } from "./scenario";
import { createFakeContactSource } from "../contacts/fakeContactSource";
import { generateContacts } from "../contacts/sampleContacts";
import { generateUntidyContacts } from "../contacts/untidyContacts";

export const CONTACT_SCENARIOS: ScenariosByName = {
  "contacts-undetermined": {
    overrideServices: () => ({ contacts: createFakeContactSource("undetermined") }),
  },
  "contacts-denied": { overrideServices: () => ({ contacts: createFakeContactSource("denied") }) },
  "contacts-denied-once": {
    overrideServices: () => ({ contacts: createFakeContactSource("deniedOnce") }),
  },
  "contacts-400": {
    ...NETWORK_SCENARIOS["blank-network"],
    overrideServices: () => ({
      contacts: createFakeContactSource("granted", generateUntidyContacts()),
    }),
  },
  "contacts-limited": {
    overrideServices: () => ({ contacts: createFakeContactSource("limited") }),
  },
  "contacts-none": {
    overrideServices: () => ({ contacts: createFakeContactSource("granted", []) }),
  },
  "contacts-fail": {
    overrideServices: ({ contacts }) => ({ contacts: { ...contacts, listContacts: rejectRead } }),
  },
  "contacts-slow": {
    overrideServices: ({ contacts }) => ({
      contacts: { ...contacts, listContacts: () => new Promise(() => {}) },
    }),
  },
  "contacts-5000": {
    overrideServices() {
      const contacts = createFakeContactSource("granted", generateContacts(5000));
      return { contacts: { ...contacts, getImageUri: addDelay(contacts.getImageUri, 20) } };
    },
  },
};
