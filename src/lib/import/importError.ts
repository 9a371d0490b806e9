/** A source that cannot be imported. `message` names the cause and is shown to the user. */
export class ImportError extends Error {}

export function getImportErrorMessage(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  return "It couldn't be read. If it's in cloud storage, save it to this phone and try again.";
}
