import type { Dataset } from "@/types/entities";

import { generateDataset } from "./generateDataset";

const LONG_NAMES = `Christopher Anderson, Alexandra Montgomery, Maximilian Featherstone,
  Anastasia Konstantinidou, Bartholomew Richardson, Guadalupe Hernández García,
  Oluwaseun Adebayo-Williams, Konstantin Wojciechowski, Elizabeth Worthington,
  Venkataraman Subramanian, Christopher Abernathy, Margarethe van der Meulen,
  Dr. Evangeline Blackwood, Sebastián Villanueva, Wilhelmina Oppenheimer,
  Abdurrahman Al-Khwarizmi, Jacqueline Beauchamp, Nathaniel Higginbotham,
  Siobhán O'Shaughnessy, Francesca Castellanos, Mary-Catherine Delacroix,
  Thaddeus Cunningham, Priyadarshini Chakraborty, Jean-Baptiste Lefebvre,
  Gwendolyn Fitzpatrick, Chukwuemeka Okonkwo, Rosalind Thistlewood,
  Massimiliano Buonarroti, Henrietta Papadopoulos, Benedikt Schwarzenberg`.split(/,\s+/);

/** Generates a network of 30 people whose names are all too long for one line. */
export function generateLongNameNetwork(seed = 1): Dataset {
  const dataset = generateDataset({ personCount: LONG_NAMES.length, connectionCount: 36, seed });
  const people = dataset.people.map((person, index) => ({ ...person, name: LONG_NAMES[index] }));
  return { ...dataset, people };
}
