import referenceFace from '../../assets/mesh/referenceFace.json';

/** A symmetric average face for illustrations. It is never a target of any rule. */
export const REFERENCE_VERTICES: Float32Array = new Float32Array(referenceFace.vertices);
