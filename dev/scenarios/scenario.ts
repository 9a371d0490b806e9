import type { Records } from "@/types/entities";
import type { PhotoStore } from "@/types/photos";
import type { AppServices } from "@/types/services";

import { createSampleRecords, type SampleNetwork } from "../samples/sampleRecords";

export interface Scenario {
  /** Also names the scenario's database and photo storage. */
  name: string;
  /** Creates the records that the first launch stores. */
  createRecords(photoStore: PhotoStore): Promise<Records>;
  /** Returns the services that behave differently in this scenario. */
  overrideServices?(services: AppServices): Partial<AppServices>;
}

/** A scenario without `createRecords` starts with the sample networks. */
export type ScenariosByName = Record<string, Partial<Scenario>>;

export function createSampleSeeder(samples: SampleNetwork[]): Scenario["createRecords"] {
  return (photoStore) => createSampleRecords(samples, photoStore);
}
