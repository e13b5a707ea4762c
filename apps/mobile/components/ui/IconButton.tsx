import { StyleSheet } from "react-native";
import { TARGET } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./tap/Touch";

export function IconButton({
  icon,
  label,
  ...rest
}: TouchProps & { icon: IconName; label: string }) {
  return (
    <Touch aria-label={label} {...rest} style={styles.button}>
      <Icon name={icon} size={24} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
