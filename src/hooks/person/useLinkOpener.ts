import { useServices } from "@/context/ServicesContext";
import { useSnackbar } from "@/context/SnackbarContext";

/** The returned function shows `failureMessage` when no app handles `url`. */
export function useLinkOpener() {
  const { links } = useServices();
  const { showSnackbar } = useSnackbar();
  return function openLink(url: string, failureMessage: string): void {
    links.openUrl(url).catch(() => showSnackbar({ message: failureMessage }));
  };
}
