import type { PersonDetails } from "@/types/entities";

// Every length is a count of graphemes.
export const MAX_NETWORK_NAME_LENGTH = 40;
export const MAX_TYPE_NAME_LENGTH = 24;
export const MAX_CONNECTION_LABEL_LENGTH = 40;
export const MAX_PERSON_FIELD_LENGTHS: Record<keyof PersonDetails, number> = {
  name: 200,
  workplace: 200,
  phone: 30,
  address: 500,
  notes: 5000,
};

export const MAX_PHOTO_COUNT = 10;
