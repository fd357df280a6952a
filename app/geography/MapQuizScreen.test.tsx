import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { MAP_TOOLBAR_HEIGHT } from '@/components/geography/MapToolbar';
import { getFeature } from '@/domain/geography/mapQuestions';
import { getMapScene } from '@/services/geography/maps';
import { recordAttempt } from '@/store/exercises/attempts';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { pressAfterGuard } from '@/test/pressAfterGuard';
import { pressButton, renderApp, restartApp } from '@/test/renderApp';

const SCENE = getMapScene('counties');
const SUBJECTS = [{ id: 'geography', syllabusVariants: [] }];
const DAY_MS = 86_400_000;

/** Opens a round whose first question is about `featureId`, with one pixel per map unit. */
async function renderQuiz(mode, featureId = 'satu-mare') {
  const exerciseId = `map:counties:${featureId}:${mode}`;
  const services = await renderApp({
    subjects: SUBJECTS,
    seedStore: (dispatch) =>
      dispatch(recordAttempt({ exerciseId, isCorrect: false, answerText: '' })),
    path: `maps/counties/${mode}`,
  });
  const map = await screen.findByTestId('map');
  const layout = { ...SCENE.size, height: SCENE.size.height + MAP_TOOLBAR_HEIGHT };
  act(() => map.props.onLayout({ nativeEvent: { layout } }));
  return services;
}

async function tapCounty(featureId) {
  const [x, y] = getFeature(SCENE, featureId).anchor;
  const pixel = { x: x + SCENE.size.width / 2, y: y + SCENE.size.height / 2 };
  await act(async () => {
    fireGestureHandler(getByGestureTestId('map-tap'), [pixel]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

it('accepts a tap on the named county', async () => {
  await renderQuiz('locate');

  await tapCounty('satu-mare');
  await pressAfterGuard('Verifică');

  expect(screen.getByText('Corect!')).toBeOnTheScreen();
});

it('asks for a tap before checking', async () => {
  await renderQuiz('locate');

  await pressAfterGuard('Verifică');

  expect(screen.getByText('Atinge mai întâi un loc pe hartă.')).toBeOnTheScreen();
});

it('re-renders only the tapped and the right county on a miss', async () => {
  await renderQuiz('locate');
  const renderSpy = jest.spyOn(Path.prototype, 'render');

  await tapCounty('cluj');
  await pressAfterGuard('Verifică');

  const renderedPaths = renderSpy.mock.contexts.map(({ props }) => props.d);
  const renderedFeatures = SCENE.features.filter(({ svgPath }) => renderedPaths.includes(svgPath));
  expect(renderedFeatures.map(({ id }) => id)).toEqual(['cluj', 'satu-mare']);
});

it.each(['map-pinch', 'map-pan', 'map-tap'])('handles %s in worklets', async (testId) => {
  await renderQuiz('locate');

  const callbacks = Object.values(getByGestureTestId(testId).handlers).filter(
    (value) => typeof value === 'function',
  );

  expect(new Set(callbacks.map((callback) => '__workletHash' in callback))).toEqual(
    new Set([true]),
  );
});

it('lets a screen reader user locate a county from descriptions', async () => {
  await renderQuiz('locate');

  await pressAfterGuard('Vezi lista');
  await pressAfterGuard(/În nord-vest, aproape de/);

  expect(screen.getByText('Corect!')).toBeOnTheScreen();
});

it('describes the highlighted county to a screen reader', async () => {
  await renderQuiz('name');

  expect(screen.getByLabelText(/Locul marcat pe hartă. În nord-vest/)).toBeOnTheScreen();
});

it('does not call București a county', async () => {
  await renderQuiz('name', 'bucuresti');

  expect(screen.getByText('Ce județ sau municipiu este marcat?')).toBeOnTheScreen();
});

it('counts a right answer in the mastery of the layer', async () => {
  const services = await renderQuiz('name');

  await pressAfterGuard(/Satu Mare/);
  await restartApp(services, 'maps');

  expect(await screen.findByText('Știi 1 din 42')).toBeOnTheScreen();
});

it("brings a miss back through Home's missed row on the next day", async () => {
  const services = await renderQuiz('name');
  await pressAfterGuard(/Maramureș/);

  services.clock.setNowMs(TEST_NOW_MS + DAY_MS);
  await restartApp(services);
  await pressButton(/de reluat/);

  expect(await screen.findByText('Ce județ este marcat?')).toBeOnTheScreen();
});

it.each(['maps/moon', 'maps/counties/draw', 'climograms/moon', 'climogram-quiz/moon'])(
  'shows the not-found state for %s',
  async (path) => {
    await renderApp({ subjects: SUBJECTS, path });

    expect(await screen.findByText('Nu am găsit pagina')).toBeOnTheScreen();
  },
);
