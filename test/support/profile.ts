import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, openNetwork, pressButton, typeText } from "./app";
import { buildDataset, buildPerson } from "./factories";

/** Launches the app on `dataset`, opens the Profile of `name` in Work, and returns the services. */
export async function launchProfile(dataset, name = "Ana") {
  const services = await launchApp(dataset);
  await openNetwork();
  await pressButton("Search people");
  await pressButton(new RegExp(`^${name}, `));
  return services;
}

/** Opens the Person editor of Ana, who has `personFields`, and returns the services. */
export async function launchProfileEditor(personFields = {}) {
  const services = await launchProfile(
    buildDataset({ people: [buildPerson("Ana", personFields)] }),
  );
  await pressButton("Edit");
  return services;
}

export async function loadFirstPerson({ repository }) {
  return (await repository.loadDataset()).people[0];
}

/** Types `name` into the search field and presses Return. */
export async function submitName(name) {
  await typeText("Search", name);
  await fireEvent(screen.getByLabelText("Search"), "submitEditing");
}
