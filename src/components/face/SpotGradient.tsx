import { memo, type ReactElement } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';

interface SpotGradientProps {
  id: string;
  colour: string;
}

const STOP_COUNT = 11;

/** A bell curve that reaches 0 with no slope, so that the edge of the ellipse cannot be seen. */
const STOPS = Array.from({ length: STOP_COUNT }, (_, index) => {
  const offset = index / (STOP_COUNT - 1);
  return { offset, opacity: (1 - offset ** 2) ** 2.5 };
});

/** Defines a fill that fades from `colour` at the centre of a shape to nothing at its edge. */
export const SpotGradient = memo(({ id, colour }: SpotGradientProps): ReactElement => (
  <RadialGradient id={id}>
    {STOPS.map(({ offset, opacity }) => (
      <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />
    ))}
  </RadialGradient>
));
