import { useSetAtom } from "jotai";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";

import { tapAtom } from "./tapGuard";

/** After the crown scrolls a row to full size, React Native still measures it shrunk. */
const RETENTION_DP = 80;

interface Props extends TouchableRippleProps {
  onPress: () => void;
}

export function Touchable({ onPress, ...rest }: Props) {
  const tap = useSetAtom(tapAtom);
  return (
    <TouchableRipple
      role="button"
      borderless
      pressRetentionOffset={RETENTION_DP}
      {...rest}
      onPress={() => tap(onPress)}
    />
  );
}
