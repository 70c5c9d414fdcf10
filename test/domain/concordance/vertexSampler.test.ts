import { createVertexSampler } from '../../../src/domain/concordance/vertexSampler';
import { createObservable } from '../../../src/domain/observable';

const createFrame = value => ({ frame: { vertices: new Float32Array([value]) } });

/** Returns the published coordinate at creation, and after one sample of each later frame. */
function sampleFrames([firstFrame, ...laterFrames]) {
  const frames = createObservable(firstFrame);
  const sampler = createVertexSampler(frames);
  const readValue = () => sampler.vertices.getValue()?.[0] ?? null;
  return [
    readValue(),
    ...laterFrames.map(frame => {
      frames.setValue(frame);
      sampler.takeSample();
      return readValue();
    }),
  ];
}

test('damps alternating noise', () => {
  const values = sampleFrames([0, 1, -1, 1, -1, 1].map(createFrame));
  expect(Math.max(...values.map(Math.abs))).toBeLessThan(0.4);
});

test('covers 90% of a step within six samples', () => {
  expect(sampleFrames([0, 1, 1, 1, 1, 1, 1].map(createFrame)).at(-1)).toBeGreaterThan(0.9);
});

test('publishes a repeated frame exactly', () => {
  const repeatedFrame = createFrame(1);
  expect(sampleFrames([createFrame(0), repeatedFrame, repeatedFrame]).at(-1)).toBe(1);
});

test('does not blend a new face with the one that was lost', () => {
  expect(sampleFrames([createFrame(1), null, createFrame(5)])).toEqual([1, null, 5]);
});
