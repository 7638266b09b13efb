import type { Label } from "../text/labels";
import type { Cell } from "../text/page";

/** A label and the text that holds its value. */
export interface Pair {
  label: Label;
  /** The label's cell. */
  cell: Cell;
  /** Empty when no value was found. */
  text: string;
  /** Whether only the wording, and no colon or cell edge, shows where the value ends. */
  isProse: boolean;
}
