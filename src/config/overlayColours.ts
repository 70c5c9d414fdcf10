/** Line colours of the guide overlays. They are paler than the legend's, which mark effects. */
export const overlayColours = {
  white: '#FFFFFF',
  gold: '#FFE3A1',
  blue: '#7CC4FF',
  lilac: '#E0D2FF',
} as const;
