/** The result of an action that changed nothing. `message` is written for the user. */
export interface Refusal {
  isApplied: false;
  message: string;
}

/** The result of a store action. `Details` holds the extra fields of an applied one. */
export type ActionResult<Details = unknown> = ({ isApplied: true } & Details) | Refusal;
