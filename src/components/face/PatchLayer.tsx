import { memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { getPatchFill, getPatchStroke } from '../../config/markStyles';
import { buildPatchBands } from '../../domain/geometry/patchPaths';
import { PATH_UNIT_TRANSFORM } from '../../domain/geometry/pathUnits';
import { groupPatches } from '../../domain/geometry/planGroups';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance } from '../../domain/guidance/guidanceSchema';

interface PatchLayerProps {
  mesh: ProjectedMesh;
  guidance: readonly Guidance[];
  selectedIds?: readonly string[];
}

/** Soft-edged colour patches: nested translucent fills, with an outline on the outermost. */
export const PatchLayer = memo(({ mesh, guidance, selectedIds }: PatchLayerProps): ReactElement => {
  const groups = useMemo(
    () =>
      groupPatches(guidance, selectedIds ?? []).map(group => {
        const innerProps = getPatchFill(group);
        const testID = `patch-${group.colour}-${group.emphasis}`;
        return {
          ...group,
          innerProps,
          outerProps: { ...innerProps, ...getPatchStroke(group), testID },
        };
      }),
    [guidance, selectedIds],
  );
  return (
    <G testID="patches" transform={PATH_UNIT_TRANSFORM}>
      {groups.map(({ key, items, innerProps, outerProps }) =>
        buildPatchBands(mesh, items).map((path, bandIndex, { length }) => (
          <Path
            key={`${key}-${bandIndex}`}
            d={path}
            {...(bandIndex === length - 1 ? outerProps : innerProps)}
          />
        )),
      )}
    </G>
  );
});
