import { useCallback, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectPerson } from "@/redux/selectors/personSelectors";
import type { PersonPair } from "@/types/entities";

/** Collects two taps into a pair. The mode ends when `isAvailable` becomes false. */
export function useConnectMode(
  networkId: string,
  isAvailable: boolean,
  onPairSelected: (pair: PersonPair) => void,
) {
  const { system } = useServices();
  const [isActive, setIsActive] = useState(false);
  const [firstPersonId, setFirstPersonId] = useState<string>();
  if (isActive && !isAvailable) setIsActive(false);
  const firstPerson = useAppSelector((state) =>
    isActive ? selectPerson(state, networkId, firstPersonId) : undefined,
  );

  const toggleMode = useCallback(() => {
    setIsActive((wasActive) => !wasActive);
    setFirstPersonId(undefined);
  }, []);

  const handlePersonPress = useCallback(
    (personId: string) => {
      system.playLightHaptic();
      setFirstPersonId(firstPerson ? undefined : personId);
      if (firstPerson && firstPerson.id !== personId) {
        onPairSelected({ aId: firstPerson.id, bId: personId });
      }
    },
    [firstPerson, onPairSelected, system],
  );

  return { isActive, firstPerson, toggleMode, handlePersonPress };
}
