import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SheetHost } from '../../../../src/components/sheet/SheetHost';
import { createFrontalFrame } from '../../../../src/domain/geometry/frontalFrame';
import { getRegionName } from '../../../../src/domain/guidance/phrases';
import { getRatioSegments } from '../../../../src/domain/measurement/ratios';
import { getVertex } from '../../../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../../../src/domain/mesh/referenceFace';
import { createObservable } from '../../../../src/domain/observable';
import { ConcordanceSheet } from '../../../../src/screens/live/concordance/ConcordanceSheet';
import { createStore } from '../../../../src/store/createStore';
import { updateSettings } from '../../../../src/store/settingsThunks';
import { selectSettings } from '../../../../src/store/slices/settingsSlice';
import { createFakeServices } from '../../../support/fakeServices';
import { getRatioDef, setRatioValue, translateRegion } from '../../../support/meshFixtures';

const PHI_RATIO = getRatioDef('cheekHollow');

const createRatioFrame = value =>
  createFrontalFrame(setRatioValue(REFERENCE_VERTICES, PHI_RATIO.id, value));

const getRow = ratioDef => screen.getByRole('radio', { name: new RegExp(`^${ratioDef.label}`) });

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function renderSheet(trackedFrame, settings = {}) {
  const store = createStore(await createFakeServices());
  await store.dispatch(updateSettings(settings));
  const frames = createObservable(trackedFrame);
  jest.useFakeTimers();
  render(<ConcordanceSheet frames={frames} onClose={jest.fn()} />, {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <NavigationContainer>
            <SheetHost>
              <GestureHandlerRootView>{children}</GestureHandlerRootView>
            </SheetHost>
          </NavigationContainer>
        </SafeAreaInsetsContext>
      </Provider>
    ),
  });
  fireEvent(screen.UNSAFE_getByType(View), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  // A sheet mounts its content after the first paint.
  act(() => jest.advanceTimersByTime(20));
  return { store, frames };
}

afterEach(() => {
  jest.useRealTimers();
});

test('acceptance 6: a measured ratio of 1.70 against φ shows a deviation of 5.1%', async () => {
  await renderSheet(createRatioFrame(1.7));
  const row = within(getRow(PHI_RATIO));
  expect(row.getByText('1.70 · φ 1.618')).toBeOnTheScreen();
  expect(row.getByText('5.1%')).toBeOnTheScreen();
});

test('a ratio far below its target has an unsigned deviation and fills the left half of the bar', async () => {
  await renderSheet(createRatioFrame(0.809));
  const row = within(getRow(PHI_RATIO));
  expect(row.getByText('50.0%')).toBeOnTheScreen();
  expect(row.getByTestId('deviation-bar')).toHaveStyle({ left: '0%', width: '50%' });
});

test('a zero-length denominator shows a dash', async () => {
  const vertices = REFERENCE_VERTICES.slice();
  vertices.set(getVertex(vertices, PHI_RATIO.vertexD), PHI_RATIO.vertexC * 3);
  await renderSheet(createFrontalFrame(vertices));
  expect(getRow(PHI_RATIO)).toHaveTextContent(`${PHI_RATIO.label}–– · φ 1.618`);
});

test('live digits change only on a sample, and a frozen frame is exact at once', async () => {
  const { frames } = await renderSheet(createRatioFrame(1.6));
  act(() => frames.setValue(createRatioFrame(1.8)));
  expect(getRow(PHI_RATIO)).toHaveTextContent(/1\.60 /);
  act(() => jest.advanceTimersByTime(300));
  expect(getRow(PHI_RATIO)).toHaveTextContent(/1\.67 /);
  screen.rerender(
    <ConcordanceSheet frames={createObservable(createRatioFrame(1.5))} onClose={jest.fn()} />,
  );
  expect(getRow(PHI_RATIO)).toHaveTextContent(/1\.50 /);
});

test('the selected row draws its segments until the sheet closes', async () => {
  const { store } = await renderSheet(createRatioFrame(1.7));
  const getSegments = () => store.getState().review.live.measuredSegments;
  expect(getSegments()).toEqual(getRatioSegments(PHI_RATIO));
  fireEvent.press(getRow(getRatioDef('chin')));
  expect(getSegments()).toEqual(getRatioSegments(getRatioDef('chin')));
  screen.unmount();
  expect(getSegments()).toEqual([]);
});

test('unknown stored IDs give the empty state, and the checklist replaces them', async () => {
  const { store } = await renderSheet(createRatioFrame(1.7), { selectedRatioIds: ['unknown'] });
  expect(screen.getByText('No ratios chosen')).toBeOnTheScreen();
  await pressControl('button', 'Choose ratios');
  await pressControl('checkbox', new RegExp(PHI_RATIO.label));
  expect(selectSettings(store.getState()).selectedRatioIds).toEqual([PHI_RATIO.id]);
  await pressControl('button', 'Done');
  expect(getRow(PHI_RATIO)).toBeChecked();
});

test('symmetry lists one percentage for each pair', async () => {
  await renderSheet(
    createFrontalFrame(translateRegion(REFERENCE_VERTICES, 'jawLeft', [0.003, 0, 0])),
  );
  await pressControl('radio', 'Symmetry');
  expect(screen.getAllByText(/%$/)).toHaveLength(8);
  expect(
    screen.getByRole('listitem', { name: new RegExp(getRegionName('jaw')) }),
  ).toHaveTextContent(/\D5\.\d%$/);
});

test('without a face every figure is a dash and the sheet says what to do', async () => {
  await renderSheet(null);
  expect(screen.getByText('Face the camera to measure')).toBeOnTheScreen();
  expect(screen.getAllByText('–')).toHaveLength(4);
  await pressControl('radio', 'Symmetry');
  expect(screen.getAllByText('–')).toHaveLength(8);
});
