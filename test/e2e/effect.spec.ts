import { PNG } from 'pngjs';
import replayFaces from '../../dev/tracking/replayFaces.json';
import { getSkinToneName } from '../../src/domain/guidance/phrases';
import { REFERENCE_VERTICES } from '../../src/domain/mesh/referenceFace';
import { SKIN_TONES } from '../../src/domain/settings/skinTone';
import { expect, getStage, openApp, pressButton, test } from './support/app';
import { chooseOption, getDivider, openLesson, readChartTransform } from './support/lessons';

const CHIN_VERTEX_ID = 34;
const CHEEK_HOLLOW_VERTEX_ID = 880;
const FOREHEAD_VERTEX_ID = 1041;

const PRINCIPLES = [
  { title: 'Bring forward', vertexId: CHIN_VERTEX_ID, sign: 1 },
  { title: 'Recede', vertexId: CHEEK_HOLLOW_VERTEX_ID, sign: -1 },
];

/** Returns the mean luma, from 0 to 255, of the pixels round one vertex of the chart in view. */
async function readLuma(page, vertices, vertexId) {
  const { x, y, scaleX, scaleY } = await readChartTransform(page);
  const clip = {
    x: x + vertices[vertexId * 3] * 1000 * scaleX - 3,
    y: y - vertices[vertexId * 3 + 1] * 1000 * scaleY - 3,
    width: 6,
    height: 6,
  };
  const { data, width, height } = PNG.sync.read(await page.screenshot({ clip }));
  let lumaSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    lumaSum += 0.2126 * data[offset] + 0.7152 * data[offset + 1] + 0.0722 * data[offset + 2];
  }
  return lumaSum / (width * height);
}

/** Returns applied minus bare luma, with a lesson's divider at either end. */
async function measureLessonChange(page, vertexId) {
  await getDivider(page).press('End');
  const bareLuma = await readLuma(page, REFERENCE_VERTICES, vertexId);
  await getDivider(page).press('Home');
  return (await readLuma(page, REFERENCE_VERTICES, vertexId)) - bareLuma;
}

test('on the chart, forward lightens and recessed darkens all five skin tones', async ({
  page,
}) => {
  await openApp(page, { camera: 'denied' });
  for (const { title, vertexId, sign } of PRINCIPLES) {
    await openLesson(page, title);
    for (const skinTone of SKIN_TONES) {
      await chooseOption(page, getSkinToneName(skinTone));
      const change = await measureLessonChange(page, vertexId);
      expect(change * sign, `${title} on ${skinTone}`).toBeGreaterThan(8);
    }
    await pressButton(page, 'Back');
  }

  await test.step('matte removes the shine', async () => {
    await openLesson(page, 'Mattify');
    expect(await measureLessonChange(page, FOREHEAD_VERTEX_ID)).toBeLessThan(-8);
  });
});

for (const [faceTone, chosenTone] of [
  ['light', 'veryDeep'],
  ['veryDeep', 'light'],
] as const) {
  test(`over the camera, light and shade hold on ${faceTone} skin with ${chosenTone} chosen`, async ({
    page,
  }) => {
    const { id, vertices } = replayFaces.find(face => face.skinTone === faceTone)!;
    await openApp(page, { face: id });
    for (const { title, vertexId, sign } of PRINCIPLES) {
      await openLesson(page, title);
      await chooseOption(page, getSkinToneName(chosenTone));
      await pressButton(page, 'Try it on my face');
      await expect(page.getByText(`Preview: ${title}`)).toBeVisible();
      await expect(getStage(page).getByTestId('effects')).toBeVisible();
      const appliedLuma = await readLuma(page, vertices, vertexId);

      await getStage(page).hover();
      await page.mouse.down();
      await expect(getStage(page).getByTestId('effects')).toHaveCount(0);
      const bareLuma = await readLuma(page, vertices, vertexId);
      await page.mouse.up();
      expect((appliedLuma - bareLuma) * sign, title).toBeGreaterThan(2);
    }
  });
}
