import { render, screen } from '@testing-library/react-native';

import { RiderBubble } from './RiderBubble';

test('keeps the rider’s spaces, so that a copy equals what was typed', async () => {
  await render(<RiderBubble text="I held 250 W" />);

  expect(screen.getByText(/I held/).children).toEqual(['I held 250 W']);
});
