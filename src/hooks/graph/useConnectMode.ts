import { useCallback, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectPerson } from "@/redux/selectors/personSelectors";
import type { PersonPair } from "@/types/entities";

/** Collects two taps into a pair. The mode is off while `isAvailable` is false. */
export function useConnectMode(isAvailable: boolean, onPairSelected: (pair: PersonPair) => void) {
  const { system } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  const [firstPersonId, setFirstPersonId] = useState<string>();
  const isActive = isEnabled && isAvailable;
  const firstPerson = useAppSelector((state) =>
    isActive ? selectPerson(state, firstPersonId) : undefined,
  );

  const toggleMode = useCallback(() => {
    setIsEnabled((wasEnabled) => !wasEnabled);
    setFirstPersonId(undefined);
  }, []);

  const pickPerson = useCallback(
    (personId: string) => {
      system.playLightHaptic();
      setFirstPersonId(firstPerson ? undefined : personId);
      if (firstPerson && firstPerson.id !== personId) {
        onPairSelected({ aId: firstPerson.id, bId: personId });
      }
    },
    [firstPerson, onPairSelected, system],
  );

  return { isActive, firstPerson, toggleMode, pickPerson };
}
