import { View } from "react-native";

import { Icon } from "./Icon";
import { SwatchGrid } from "./SwatchGrid";

function renderSwatch(backgroundColor: string, isSelected: boolean) {
  return (
    <View className="flex-1 items-center justify-center rounded-full" style={{ backgroundColor }}>
      {isSelected && <Icon name="check" color="background" />}
    </View>
  );
}

interface ColorSwatchesProps {
  palette: { name: string; colorHex: string }[];
  selectedColor: string | undefined;
  onSelect: (colorHex: string) => void;
}

export function ColorSwatches({ palette, selectedColor, onSelect }: ColorSwatchesProps) {
  return (
    <SwatchGrid
      label="Colour"
      options={palette.map(({ name, colorHex }) => ({ name, value: colorHex }))}
      selectedValue={selectedColor}
      renderSwatch={renderSwatch}
      onSelect={onSelect}
    />
  );
}
