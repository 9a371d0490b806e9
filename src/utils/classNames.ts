import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins Tailwind classes. Of two classes that set the same property, the later one wins. */
export function mergeClassNames(...classValues: ClassValue[]): string {
  return twMerge(clsx(classValues));
}
