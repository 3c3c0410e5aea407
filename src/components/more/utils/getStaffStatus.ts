import type { User } from '../../../types';

export type StaffStatus = 'active' | 'invited' | 'deactivated';

export function getStaffStatus({ active, joined }: User): StaffStatus {
  if (!active) {
    return 'deactivated';
  }
  return joined ? 'active' : 'invited';
}
