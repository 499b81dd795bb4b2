import { Children, type ReactNode } from "react";

import { Caption } from "./Caption";
import { FixedScreen } from "./FixedScreen";
import { Icon, type IconName } from "./Icon";
import type { Color } from "./theme";
import { Title } from "./Title";

/** The icon takes the room that 0, 1 or 2 buttons leave. */
const ICON_SIZES = [44, 32, 22];

interface Props {
  icon: IconName;
  iconColor?: Color;
  title: string;
  detail?: string;
  /** Up to two buttons. */
  children?: ReactNode;
}

export function MessageScreen({
  icon,
  iconColor,
  title,
  detail,
  children,
}: Props) {
  return (
    <FixedScreen actions={children}>
      <Icon
        name={icon}
        color={iconColor}
        size={ICON_SIZES[Children.toArray(children).length]}
      />
      <Title>{title}</Title>
      {detail && <Caption>{detail}</Caption>}
    </FixedScreen>
  );
}
