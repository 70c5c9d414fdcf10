import regionMapTable from '../../assets/mesh/regionMap.json';

interface RegionMap {
  region: string;
  vertexIds: number[];
  mirrorRegion: string | null;
}

export const REGION_MAPS: readonly RegionMap[] = regionMapTable;

export function getRegionVertexIds(region: string): number[] {
  const regionMap = REGION_MAPS.find(entry => entry.region === region);
  if (!regionMap) {
    throw new RangeError(`region must be listed in regionMap.json, received "${region}"`);
  }
  return regionMap.vertexIds;
}
