import { NetworkGraph } from "@/components/graph/NetworkGraph";
import { useAppSelector } from "@/hooks/useStore";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import type { NetworksScreenProps } from "@/types/routes";

export function GraphScreen({ route }: NetworksScreenProps<"Graph">) {
  const network = useAppSelector((state) => selectNetwork(state, route.params.networkId));
  // The key gives each network its own camera and Connect mode.
  return network ? <NetworkGraph key={network.id} network={network} /> : null;
}
