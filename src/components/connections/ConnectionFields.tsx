import type { Control } from "react-hook-form";

import { FormTextField } from "@/components/ui/FormTextField";
import { MAX_CONNECTION_LABEL_LENGTH } from "@/lib/model/limits";
import type { ConnectionFormValues } from "@/lib/validation/connectionSchema";

import { StrengthField } from "./StrengthField";
import { TypeField } from "./TypeField";

/** The type, strength and label. */
export function ConnectionFields({ control }: { control: Control<ConnectionFormValues> }) {
  return (
    <>
      <TypeField control={control} />
      <StrengthField control={control} />
      <FormTextField
        control={control}
        name="label"
        label="Label (optional)"
        placeholder="cousin, mentor, met at university…"
        counterLimit={MAX_CONNECTION_LABEL_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
      />
    </>
  );
}
