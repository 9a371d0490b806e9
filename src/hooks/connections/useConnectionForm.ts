import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import { useAppSelector } from "@/hooks/useStore";
import { RELATIVE_ROLES } from "@/lib/model/roles";
import { connectionFormSchema, type ConnectionFormValues } from "@/lib/validation/connectionSchema";
import { selectLastUsedTypeId } from "@/redux/selectors/relationshipTypeSelectors";
import type { ConnectionDetails, RelativeRole } from "@/types/entities";

/** A form for an existing connection, or for a strong one of the type that was used last. */
export function useConnectionForm(connection?: ConnectionDetails, initialRole?: RelativeRole) {
  const lastUsedTypeId = useAppSelector(selectLastUsedTypeId);
  const { control, formState, getFieldState, handleSubmit, setValue } =
    useForm<ConnectionFormValues>({
      resolver: zodResolver(connectionFormSchema),
      defaultValues: {
        relativeRole: initialRole ?? null,
        typeId: connection?.typeId ?? lastUsedTypeId,
        strength: connection?.strength ?? "strong",
        label: connection?.label ?? "",
      },
    });
  const relativeRole = useWatch({ control, name: "relativeRole" }) ?? undefined;

  /** On a new connection it also selects the matching type, unless the user has chosen one. */
  function setRelativeRole(role: RelativeRole | undefined) {
    setValue("relativeRole", role ?? null, { shouldDirty: true });
    if (connection || getFieldState("typeId").isTouched) return;
    setValue("typeId", role ? RELATIVE_ROLES[role].typeId : lastUsedTypeId, { shouldDirty: true });
  }

  function createSubmitHandler(onValid: (details: ConnectionDetails) => void) {
    return handleSubmit(({ typeId, strength, label }) => onValid({ typeId, strength, label }));
  }

  return {
    control,
    isDirty: formState.isDirty,
    relativeRole,
    setRelativeRole,
    createSubmitHandler,
  };
}
