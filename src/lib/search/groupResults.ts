import type { Network, Person } from "@/types/entities";
import { groupBy } from "@/utils/collections";

/** Returns the networks that have one of `results`, in their order, each with its people in rank order. */
export function groupResultsByNetwork(
  results: Person[],
  networks: Network[],
): { network: Network; data: Person[] }[] {
  const resultsByNetworkId = groupBy(results, ({ networkId }) => networkId);
  return networks.flatMap((network) => {
    const data = resultsByNetworkId.get(network.id);
    return data ? { network, data } : [];
  });
}
