import { Text } from "./Text";
import { useScreenShape } from "./useScreenShape";

interface Props {
  children: string;
}

export function Title({ children }: Props) {
  const { titleInset } = useScreenShape();
  return (
    <Text
      role="heading"
      variant="titleMedium"
      centered
      style={{ paddingHorizontal: titleInset }}
    >
      {children}
    </Text>
  );
}
