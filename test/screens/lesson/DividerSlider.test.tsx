import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createObservable } from '../../../src/domain/observable';
import { DividerSlider } from '../../../src/screens/lesson/DividerSlider';

test('a screen reader moves the divider in tenths and stops at the edge', () => {
  const dividerRatio = createObservable(0.95);
  render(<DividerSlider dividerRatio={dividerRatio} />, { wrapper: GestureHandlerRootView });
  const slider = screen.getByRole('slider', { name: 'Compare bare and applied' });
  const performAction = (actionName: string) =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

  performAction('increment');
  expect(dividerRatio.getValue()).toBe(1);
  performAction('decrement');
  expect(slider).toHaveAccessibilityValue({ now: 90, text: '90% bare, 10% applied' });
});
