export function formatVertexCount(vertexCount: number): string {
  return `${vertexCount} ${vertexCount === 1 ? 'vertex' : 'vertices'}`;
}
