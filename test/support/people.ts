import { launchApp, openNetwork, pressButton, pressByRole } from "./app";

/** Launches the App on `dataset`, opens the People screen of "Work", and returns the services. */
export async function launchPeople(dataset) {
  const services = await launchApp(dataset);
  await openNetwork();
  await pressButton("Search people");
  return services;
}

export async function selectPeople(...names) {
  await pressButton("Select");
  for (const name of names) await pressByRole("checkbox", new RegExp(`^${name}`));
}
