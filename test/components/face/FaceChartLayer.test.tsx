import { render, screen } from '@testing-library/react-native';
import { EffectLayer } from '../../../src/components/face/EffectLayer';
import { FaceChartLayer } from '../../../src/components/face/FaceChartLayer';
import { FaceIllustration } from '../../../src/components/stage/FaceIllustration';
import { LESSONS } from '../../../src/domain/lessons/lessons';

test('every gradient and clip that the native views refer to is defined', () => {
  const guidance = LESSONS.slice(0, 6).flatMap(lesson => lesson.guidance);
  render(
    <FaceIllustration width={300} height={300} framing={LESSONS[0].card.framing}>
      {mesh => (
        <>
          <FaceChartLayer mesh={mesh} skinTone="tan" headwear="headband" />
          <EffectLayer mesh={mesh} guidance={guidance} skinTone="tan" background="chart" />
        </>
      )}
    </FaceIllustration>,
  );
  const nativeProps = screen.root
    .findAll(node => typeof node.type === 'string')
    .map(node => node.props);
  const definedNames = nativeProps.map(props => props.name);
  const references = nativeProps.flatMap(props => props.fill?.brushRef ?? props.clipPath ?? []);
  expect(references.length).toBeGreaterThan(50);
  expect(references.filter(name => !definedNames.includes(name))).toEqual([]);
});
