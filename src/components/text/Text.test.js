import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('keeps a quantity on one line', async () => {
  await render(<Text>Hold 250 W</Text>);

  expect(screen.toJSON().children).toEqual(['Hold 250\u00A0W']);
});
