/** Drawn on the hero gradient, which is the same in both themes. */
export const CONFETTI_COLORS = ['#FFA8A8', '#FFFFFF', '#FCD34D', '#93C5FD'] as const;
