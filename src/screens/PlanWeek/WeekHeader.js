import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable, useIsNarrowScreen } from '../../components';
import { formatWeekRange, shiftDate } from '../../format';
import { useStyles } from '../../theme';

// A longer title, such as "20–26 September", does not fit beside the buttons.
const MAX_TITLE_LENGTH = 13;

function formatTitle(monday) {
  const title = formatWeekRange(monday);
  return title.length > MAX_TITLE_LENGTH ? formatWeekRange(monday, 'dayMonthShort') : title;
}

/** `onChange` receives the Monday of the previous or the next week. */
export function WeekHeader({ monday, onChange }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const titleVariant = useIsNarrowScreen() ? 'title2' : 'title1';

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('common:actions.back')}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      >
        <Icon icon={ArrowLeft} size={22} strokeWidth={2.5} />
      </Touchable>
      <Text
        role="heading"
        variant={titleVariant}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.title}
      >
        {formatTitle(monday)}
      </Text>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('week.previous')}
        onPress={() => onChange(shiftDate(monday, -daysInWeek))}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('week.next')}
        onPress={() => onChange(shiftDate(monday, daysInWeek))}
      />
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[6] },
  // The negative margins leave the title its width, while the touch target keeps its size.
  backButton: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    marginHorizontal: -spacing[12],
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 1,
  },
  title: { flex: 1 },
});
