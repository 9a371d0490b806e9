import { useEffect, type ReactNode } from "react";

import { useServices } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectSettings } from "@/redux/slices/settingsSlice";

export function StoredThemeProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const preference = useAppSelector((state) => selectSettings(state).theme);

  useEffect(() => {
    system.applyTheme(preference);
  }, [system, preference]);

  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}
