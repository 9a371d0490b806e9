import { render } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";

import { ThemeProvider } from "./ThemeContext";

jest.mock("expo-navigation-bar", () => ({ NavigationBar: jest.fn(() => null) }));

test.each([
  ["light", "dark", "light"],
  ["dark", "light", "dark"],
])(
  "a change from the %s to the %s theme gives the navigation bar %s buttons",
  async (previousTheme, theme, expectedStyle) => {
    const { rerender } = await render(<ThemeProvider preference={previousTheme} />);

    await rerender(<ThemeProvider preference={theme} />);

    expect(NavigationBar.mock.lastCall[0]).toEqual({ style: expectedStyle });
  },
);
