import { useId, type ReactElement, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

interface ClippedGroupProps {
  path: string;
  children: ReactNode;
}

/** Draws its children inside `path` only. */
export function ClippedGroup({ path, children }: ClippedGroupProps): ReactElement {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
