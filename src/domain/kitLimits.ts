import { LIMITS } from './limits';
import { UserFacingError } from './UserFacingError';

export function assertKitLimits({
  runnerCount = 0,
  sectionCount = 0,
  sectionPartCount = 0,
}: {
  runnerCount?: number;
  sectionCount?: number;
  sectionPartCount?: number;
}): void {
  if (runnerCount > LIMITS.runnerCount) {
    throw new UserFacingError(`A kit can have up to ${LIMITS.runnerCount} runners.`);
  }
  if (sectionCount > LIMITS.sectionCount) {
    throw new UserFacingError(`A kit can have up to ${LIMITS.sectionCount} sections.`);
  }
  if (sectionPartCount > LIMITS.sectionPartCount) {
    throw new UserFacingError(`A kit can list up to ${LIMITS.sectionPartCount} parts.`);
  }
}
