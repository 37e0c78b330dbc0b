import { render, screen } from '@testing-library/react-native';

import { lightColors } from '../../theme/colors';
import { Headline, RichText } from './RichText';

test('a headline reads as one heading without its tags', () => {
  render(<Headline>{'<accent>9 weeks</accent> to go'}</Headline>);

  expect(screen.getByRole('heading')).toHaveTextContent('9 weeks to go');
});

test('an accent phrase takes the brand colour', () => {
  render(<Headline>{'<accent>9 weeks</accent> to go'}</Headline>);

  expect(screen.getByText('9 weeks')).toHaveStyle({ color: lightColors.brandForeground });
});

test('unknown and unclosed tags stay text', () => {
  render(<RichText>{'<b>Fondo</b> <strong>2027'}</RichText>);

  expect(screen.getByText('<b>Fondo</b> <strong>2027')).toBeOnTheScreen();
});
