import alertCircleOutlineIcon from "@iconify-icons/mdi/alert-circle-outline";
import type { ReactNode } from "react";

import { Notice } from "@/src/components/Notice";

export function ErrorNotice({ message }: { message: string | null }): ReactNode {
  return (
    message !== null && <Notice icon={alertCircleOutlineIcon} tone="error" message={message} />
  );
}
