import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useAppSelector } from "@/hooks/useStore";
import { connectionDetailsSchema } from "@/lib/validation/connectionSchema";
import { selectLastUsedTypeId } from "@/redux/selectors/relationshipTypeSelectors";
import type { ConnectionDetails } from "@/types/entities";

/** A form for an existing connection, or for a strong one of the type that was used last. */
export function useConnectionForm(connection?: ConnectionDetails) {
  const lastUsedTypeId = useAppSelector(selectLastUsedTypeId);
  return useForm<ConnectionDetails>({
    resolver: zodResolver(connectionDetailsSchema),
    defaultValues: {
      typeId: connection?.typeId ?? lastUsedTypeId,
      strength: connection?.strength ?? "strong",
      label: connection?.label ?? "",
    },
  });
}
