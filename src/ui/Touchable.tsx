import { useSetAtom } from "jotai";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";

import { tapAtom } from "./tapGuard";

interface Props extends TouchableRippleProps {
  onPress: () => void;
}

export function Touchable({ onPress, ...rest }: Props) {
  const tap = useSetAtom(tapAtom);
  return (
    <TouchableRipple
      role="button"
      borderless
      {...rest}
      onPress={() => tap(onPress)}
    />
  );
}
