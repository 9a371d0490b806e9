import type { UseFormReturn } from "react-hook-form";

import { FormTextField } from "@/components/ui/FormTextField";
import { PERSON_FIELDS } from "@/lib/model/personFields";
import type { PersonDetails } from "@/types/entities";

/** A longer text scrolls inside its field, so that the counter and the error stay in view. */
const MULTILINE_STYLE = { maxHeight: 220, paddingTop: 12, paddingBottom: 12 };

interface PersonFieldsProps {
  form: UseFormReturn<PersonDetails>;
  shouldFocusName: boolean;
}

// Autofill is off in every field, because it would offer the owner's own details.
export function PersonFields({ form: { control, setFocus }, shouldFocusName }: PersonFieldsProps) {
  function getReturnKeyProps(nextField: keyof PersonDetails) {
    return {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextField),
    } as const;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={shouldFocusName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getReturnKeyProps("workplace")}
      />
      <FormTextField
        control={control}
        name="workplace"
        label="Workplace"
        autoCapitalize="words"
        autoComplete="off"
        {...getReturnKeyProps("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="off"
        {...getReturnKeyProps("address")}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        multiline
        autoCapitalize="words"
        autoComplete="off"
        contentStyle={[MULTILINE_STYLE, { minHeight: 72 }]}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        multiline
        counterLimit={PERSON_FIELDS.notes.maxLength}
        placeholder="How you met, what to ask about next time…"
        autoComplete="off"
        contentStyle={[MULTILINE_STYLE, { minHeight: 160 }]}
      />
    </>
  );
}
