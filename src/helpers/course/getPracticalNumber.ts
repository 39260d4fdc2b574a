import type { PracticalId } from '../../types/course';

export function getPracticalNumber(practicalId: PracticalId): number {
  return Number(practicalId.slice('rp'.length));
}
