import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useStyles, useTheme } from '../../theme';
import { Text } from '../text/Text';

export function Logo({ size = 26 }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 26 26">
      <Path
        d="M8 4.2 3.7 21.8H20.8"
        fill="none"
        stroke={colors.foregroundDefault}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={20.4} cy={9} r={5.3} fill={colors.chartFitness} />
    </Svg>
  );
}

export function Wordmark() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <Logo />
      <Text variant="numericMedium" allowFontScaling={false}>
        {t('appName')}
      </Text>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[10] },
});
