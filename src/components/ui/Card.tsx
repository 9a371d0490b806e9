import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";

/** A bordered card with a divider between its children. */
export function Card({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-xl border border-divider bg-cardBackground">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-divider" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
