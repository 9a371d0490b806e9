import { launchApp, openNetwork, pressButton } from "./app";

/** Launches the app on `dataset`, opens the Profile of `name` in Work, and returns the services. */
export async function launchProfile(dataset, name = "Ana") {
  const services = await launchApp(dataset);
  await openNetwork();
  await pressButton("Search people");
  await pressButton(new RegExp(`^${name}, `));
  return services;
}
