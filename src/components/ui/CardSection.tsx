import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { SectionHeader } from "./SectionHeader";

interface CardSectionProps {
  title: string;
  /** A button at the right end of the heading. */
  headerAction?: ReactNode;
  children: ReactNode;
}

export function CardSection({ title, headerAction, children }: CardSectionProps) {
  return (
    <View>
      <SectionHeader title={title}>{headerAction}</SectionHeader>
      <Card>{children}</Card>
    </View>
  );
}
