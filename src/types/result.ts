/** A learner's mistake is returned as data, so that the screen can supply the wording. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };
