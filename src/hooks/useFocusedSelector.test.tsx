import { useIsFocused } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { selectSettings, updateSettings } from "@/redux/slices/settingsSlice";
import { loadAppStore } from "@/redux/store";
import { createTestServices } from "@test/testServices";

import { useFocusedSelector } from "./useFocusedSelector";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));

async function changeThemeWithoutFocus() {
  const store = await loadAppStore(createTestServices());
  useIsFocused.mockReturnValue(false);
  const hook = await renderHook(() => useFocusedSelector(selectSettings).theme, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(() => store.dispatch(updateSettings({ theme: "dark" })));
  return hook;
}

test("a screen without focus keeps its result after an edit", async () => {
  const { result } = await changeThemeWithoutFocus();

  expect(result.current).toBe("system");
});

test("a screen that regains focus receives the edit", async () => {
  const { result, rerender } = await changeThemeWithoutFocus();

  useIsFocused.mockReturnValue(true);
  await rerender();

  expect(result.current).toBe("dark");
});
