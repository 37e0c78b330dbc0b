import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from './Field';

test('announces an error to VoiceOver', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await render(<Field label="Name" error="Enter a name." />);

  expect(announce).toHaveBeenCalledWith('Enter a name.');
});
