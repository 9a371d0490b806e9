// Every length is a count of graphemes. personFields.ts has the lengths of a person's fields.
export const MAX_NETWORK_NAME_LENGTH = 40;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_TYPE_NAME_LENGTH = 24;
export const MAX_CONNECTION_LABEL_LENGTH = 40;

export const MAX_PHOTO_COUNT = 10;
