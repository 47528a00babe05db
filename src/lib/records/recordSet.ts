import type { Cat } from "./cat";
import type { Feeling } from "./feeling";
import type { Letter } from "./letter";
import type { Pattern } from "./pattern";
import type { Session } from "./session";

/** The records that a backup or a sync page carries. */
export interface RecordSet {
  cat: Cat | null;
  patterns: Pattern[];
  sessions: Session[];
  feelings: Feeling[];
  letters: Letter[];
}
