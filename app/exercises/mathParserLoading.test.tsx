import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';

// A module is evaluated once for a test file, so this test has a file of its own.
const mockEvaluateParser = jest.fn();
jest.mock('@/generated/vendor/mathParser', () => mockEvaluateParser());

it('opens a Biology exercise without evaluating the math parser', async () => {
  await renderApp({
    subjects: [{ id: 'biology', syllabusVariants: [] }],
    path: 'exercises/lesson/bio-cell',
  });

  await screen.findByText(/^1 \/ \d+$/);

  expect(mockEvaluateParser).not.toHaveBeenCalled();
});
