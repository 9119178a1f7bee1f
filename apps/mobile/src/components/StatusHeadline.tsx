import type { ReactNode } from "react";

import { Headline } from "./layout/Headline";
import { type StatusAppearance, StatusBadge } from "./StatusBadge";
import { Text } from "./Text";

interface StatusHeadlineProps extends StatusAppearance {
  label: string;
  title: string;
  message: string;
}

/** The top of a screen that reports a request's status: a badge, what it means and what to do next. */
export function StatusHeadline({ title, message, ...badgeProps }: StatusHeadlineProps): ReactNode {
  return (
    <Headline badge={<StatusBadge {...badgeProps} />} caption={message}>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
    </Headline>
  );
}
