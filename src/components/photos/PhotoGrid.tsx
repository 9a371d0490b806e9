import { Children, type ReactNode } from "react";
import { View } from "react-native";

/** Lays its children out as portrait tiles, three to a row. */
export function PhotoGrid({ children }: { children: ReactNode }) {
  return (
    <View className="-m-1 max-w-[480px] flex-row flex-wrap">
      {Children.map(
        children,
        (tile) =>
          tile && (
            <View className="w-[33.33%] p-1">
              <View className="aspect-[5/6] overflow-hidden rounded-xl bg-inputBackground">
                {tile}
              </View>
            </View>
          ),
      )}
    </View>
  );
}
