import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { personDetailsSchema } from "@/lib/validation/personSchema";
import type { PersonDetails } from "@/types/entities";

export function usePersonForm(details: PersonDetails) {
  const { name, workplace = "", phone = "", address = "", notes = "" } = details;
  return useForm<PersonDetails>({
    resolver: zodResolver(personDetailsSchema),
    defaultValues: { name, workplace, phone, address, notes },
  });
}
