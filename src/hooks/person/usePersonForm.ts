import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { mapPersonFields } from "@/lib/model/personFields";
import { personDetailsSchema } from "@/lib/validation/personSchema";
import type { PersonDetails } from "@/types/entities";

export function usePersonForm(details: PersonDetails) {
  return useForm<PersonDetails>({
    resolver: zodResolver(personDetailsSchema),
    defaultValues: mapPersonFields((fieldName) => details[fieldName] ?? ""),
  });
}
