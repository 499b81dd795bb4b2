import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";

interface Props {
  /** Resolves to whether it worked. */
  onRetry: () => Promise<boolean>;
}

export function RetryButton({ onRetry }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<"untried" | "trying" | "failed">(
    "untried",
  );

  async function retry() {
    setState("trying");
    setState((await onRetry()) ? "untried" : "failed");
  }

  return (
    <Button
      icon="reset"
      label={t("common.retry")}
      detail={state === "failed" ? t("common.retryFailed") : undefined}
      disabled={state === "trying"}
      onPress={retry}
    />
  );
}
