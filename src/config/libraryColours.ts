export const libraryColours = {
  /** Dims the screen behind a modal sheet. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  thumbnail: '#221C22',
  outline: '#FF8FB8',
} as const;
