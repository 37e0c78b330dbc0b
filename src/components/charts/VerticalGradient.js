import { Defs, LinearGradient, Stop } from 'react-native-svg';

/** Defines a top-to-bottom gradient for `fill="url(#id)"`. Take `id` from useSvgId. */
export function VerticalGradient({
  id,
  color,
  bottomColor = color,
  topOpacity = 1,
  bottomOpacity = 1,
}) {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
        <Stop offset={1} stopColor={bottomColor} stopOpacity={bottomOpacity} />
      </LinearGradient>
    </Defs>
  );
}
