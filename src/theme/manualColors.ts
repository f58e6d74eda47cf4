/** These are drawn over a manual page, whose colours do not follow the theme. */
export const MANUAL_COLORS = {
  pill: 'rgba(17, 24, 39, 0.82)',
  cropScrim: 'rgba(11, 15, 25, 0.5)',
  cropBorder: '#D11A2A',
  savedCropBorder: '#047857',
  savedCropFill: 'rgba(5, 150, 105, 0.14)',
} as const;
