interface Colored {
  colorHex: string;
}

/** Returns the first colour of `palette` that none of `items` has, and cycles once all are in use. */
export function suggestColor(palette: Colored[], items: Colored[]): string {
  const unusedColor = palette.find(
    ({ colorHex }) => !items.some((item) => item.colorHex === colorHex),
  );
  return (unusedColor ?? palette[items.length % palette.length]).colorHex;
}
