/** Thrown when a change cannot be made; `reason` is shown to the owner. */
export class Refusal extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}
