import { Icon } from "./Icon";

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  if (isChecked) return <Icon name="check-circle" color="success" />;
  return <Icon name="radio-button-unchecked" color="textSecondary" />;
}
