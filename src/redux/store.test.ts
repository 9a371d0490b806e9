import { buildDataset, buildPerson } from "@test/factories";
import { createTestServices } from "@test/testServices";

import { loadAppStore } from "./store";

const DATASET = buildDataset({ people: [buildPerson("Ana", { photoUris: ["photos/ana.jpg"] })] });

test("loadAppStore deletes only unreferenced photos", async () => {
  const services = createTestServices(DATASET);
  await services.photoStore.importImage("file:///cache/orphan.jpg");

  await loadAppStore(services);

  expect(await services.photoStore.listPhotos()).toEqual(["photos/ana.jpg"]);
});

test("loadAppStore deletes no photo when the database fails to load", async () => {
  const services = createTestServices(DATASET);
  services.repository.loadDataset.mockRejectedValue(new Error("database is locked"));

  await expect(loadAppStore(services)).rejects.toThrow("database is locked");

  expect(await services.photoStore.listPhotos()).toEqual(["photos/ana.jpg"]);
});

test.each([
  ["photoStore", "listPhotos"],
  ["files", "clearTemporaryFiles"],
])("loadAppStore resolves when %s.%s fails", async (serviceName, methodName) => {
  const services = createTestServices(DATASET);
  services[serviceName][methodName] = () => Promise.reject(new Error("Permission denied"));

  await expect(loadAppStore(services)).resolves.toBeDefined();
});
