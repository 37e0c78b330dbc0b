import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../testing';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Render failed.');

async function renderFailingContent() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const context = await renderScreen(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return { ...context, Content };
}

test('reports a rendering error', async () => {
  const { services } = await renderFailingContent();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('mounts the content again on retry', async () => {
  const { Content, user } = await renderFailingContent();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
