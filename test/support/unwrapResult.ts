import type { Result } from '../../src/types/result';

export function unwrapValue<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) {
    throw new Error(`expected a value, got the error ${JSON.stringify(result.error)}`);
  }
  return result.value;
}

export function unwrapError<Failure>(result: Result<unknown, Failure>): Failure {
  if (result.ok) {
    throw new Error(`expected an error, got the value ${JSON.stringify(result.value)}`);
  }
  return result.error;
}
