import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Rect } from 'react-native-svg';

import { lightColors } from '../../theme/colors';
import { IntervalChart } from './IntervalChart';

const STEPS = [
  { durationS: 600, height: 0.5, zoneIndex: 0 },
  { durationS: 240, height: 1.15, zoneIndex: 4 },
];

const getPropValues = (type, name) =>
  screen.UNSAFE_getAllByType(type).map(node => node.props[name]);

test('summarises the workout for screen readers', () => {
  render(<IntervalChart steps={STEPS} />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Workout profile: 2 steps over 14 minutes');
});

test('two charts share no gradient id', () => {
  render(
    <>
      <IntervalChart steps={STEPS} width={300} />
      <IntervalChart steps={STEPS} width={300} />
    </>,
  );

  expect(new Set(getPropValues(LinearGradient, 'id')).size).toBe(4);
});

test('a muted chart is grey in every zone', () => {
  render(<IntervalChart steps={STEPS} size="row" width={76} isMuted />);

  expect(new Set(getPropValues(Rect, 'fill'))).toEqual(new Set([lightColors.chartNeutral]));
});

test('steps before positionS are dimmed', () => {
  render(<IntervalChart steps={STEPS} width={300} positionS={700} />);

  const [completedOpacity, currentOpacity] = getPropValues(Rect, 'opacity');
  expect(completedOpacity).toBeLessThan(currentOpacity);
});
