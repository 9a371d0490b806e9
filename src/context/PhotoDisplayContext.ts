import { createContext } from "react";

/** Tells an ancestor that an avatar shows the person's photo, or their initials after an error. */
export const PhotoDisplayContext = createContext<((personId: string) => void) | undefined>(
  undefined,
);
