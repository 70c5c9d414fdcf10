import { colord } from 'colord';
import { createEffectPalette } from '../../src/config/effectPalette';
import { skinColours } from '../../src/config/theme';
import { SKIN_TONES } from '../../src/domain/settings/skinTone';

const getBrightness = (colour: string) => colord(colour).brightness();

describe.each(SKIN_TONES)('createEffectPalette with %s chosen', chosenTone => {
  test.each(SKIN_TONES)('lightens and darkens %s skin over the camera', faceTone => {
    const { advance, recede } = createEffectPalette(chosenTone, 'camera');
    const skinBrightness = getBrightness(skinColours[faceTone]);
    expect(getBrightness(advance[0])).toBeGreaterThan(skinBrightness + 0.05);
    expect(getBrightness(recede[0])).toBeLessThan(skinBrightness - 0.05);
  });
});
