import type { UseFormReturn } from "react-hook-form";
import type { TextInputProps } from "react-native-paper";

import { FormTextField } from "@/components/ui/FormTextField";
import { PERSON_FIELD_NAMES, PERSON_FIELDS, type PersonFieldName } from "@/lib/model/personFields";
import type { PersonDetails } from "@/types/entities";

/** A longer text scrolls inside its field, so that the counter and the error stay in view. */
const MULTILINE_STYLE = { maxHeight: 220, paddingTop: 12, paddingBottom: 12 };

type InputProps = Pick<
  TextInputProps,
  "autoCapitalize" | "autoCorrect" | "inputMode" | "multiline" | "placeholder" | "contentStyle"
> & { counterLimit?: number };

const INPUT_PROPS: Record<PersonFieldName, InputProps> = {
  name: { autoCapitalize: "words", autoCorrect: false },
  jobTitle: { autoCapitalize: "sentences" },
  workplace: { autoCapitalize: "words" },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  address: {
    multiline: true,
    autoCapitalize: "words",
    contentStyle: [MULTILINE_STYLE, { minHeight: 72 }],
  },
  notes: {
    multiline: true,
    counterLimit: PERSON_FIELDS.notes.maxLength,
    placeholder: "How you met, what to ask about next time…",
    contentStyle: [MULTILINE_STYLE, { minHeight: 160 }],
  },
};

interface PersonFieldsProps {
  form: UseFormReturn<PersonDetails>;
  shouldFocusName: boolean;
}

export function PersonFields({ form: { control, setFocus }, shouldFocusName }: PersonFieldsProps) {
  function getReturnKeyProps(fieldIndex: number) {
    return {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(PERSON_FIELD_NAMES[fieldIndex + 1]),
    } as const;
  }

  return PERSON_FIELD_NAMES.map((fieldName, index) => (
    <FormTextField
      key={fieldName}
      control={control}
      name={fieldName}
      label={PERSON_FIELDS[fieldName].label}
      autoFocus={shouldFocusName && fieldName === "name"}
      // Autofill would offer the owner's own details.
      autoComplete="off"
      {...INPUT_PROPS[fieldName]}
      {...(!INPUT_PROPS[fieldName].multiline && getReturnKeyProps(index))}
    />
  ));
}
