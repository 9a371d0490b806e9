const AVATAR_COLORS = [
  "#1D4ED8",
  "#6D28D9",
  "#0F766E",
  "#B45309",
  "#BE185D",
  "#0E7490",
  "#4D7C0F",
  "#4338CA",
];

/** Returns the colour behind a person's initials. It depends only on `personId`. */
export function getAvatarColor(personId: string): string {
  let checksum = 0;
  for (let index = 0; index < personId.length; index++) checksum += personId.charCodeAt(index);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}
