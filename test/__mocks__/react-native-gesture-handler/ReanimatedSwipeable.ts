import type { ReactNode } from 'react';

/**
 * Jest resolves the library's CommonJS build, whose gesture callbacks the worklets plugin does not
 * recognize, so every row would log an error. Metro resolves its source. Playwright tests swipes.
 */
export default function ReanimatedSwipeable({ children }: { children: ReactNode }) {
  return children;
}
