import type { ReactNode } from "react";

import { Caption } from "./Caption";
import { FixedScreen } from "./FixedScreen";
import { Icon, type IconName } from "./Icon";
import { Ornament } from "./Ornament";
import type { Color } from "./theme";
import { Title } from "./Title";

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
      <Ornament maxSize={36}>
        {(size) => <Icon name={icon} color={iconColor} size={size} />}
      </Ornament>
      <Title>{title}</Title>
      {detail && <Caption>{detail}</Caption>}
    </FixedScreen>
  );
}
