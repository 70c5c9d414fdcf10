/** Line colours of the guide overlays; with a dark halo each shows on light and very deep skin. */
export const overlayColours = {
  white: '#FFFFFF',
  gold: '#FFE896',
  blue: '#55B4FF',
  lilac: '#C9B0FF',
} as const;
