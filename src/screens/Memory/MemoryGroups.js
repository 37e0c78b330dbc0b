import { groupBy } from 'lodash-es';
import Bandage from 'lucide-react-native/icons/bandage';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Heart from 'lucide-react-native/icons/heart';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, IconTile, Introduction, ListGroup, ListRow } from '../../components';
import { formatDate } from '../../format';
import { useStyles } from '../../theme';

const TILES_BY_CATEGORY = {
  goal: { icon: Target, tone: 'brand' },
  injury: { icon: Bandage, tone: 'error' },
  schedule: { icon: CalendarClock, tone: 'warning' },
  preference: { icon: Heart, tone: 'success' },
};

export function MemoryGroups({ items, onDelete }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  const itemsByCategory = groupBy(items, 'category');
  const categories = Object.keys(TILES_BY_CATEGORY).filter(category => category in itemsByCategory);

  return (
    <View style={styles.groups}>
      <Introduction title={t('memory.headline')} message={t('memory.message')} />
      {categories.map(category => (
        <ListGroup key={category} title={t(`memory.categories.${category}`)}>
          {itemsByCategory[category].map(item => (
            <ListRow
              key={item.id}
              leading={<IconTile {...TILES_BY_CATEGORY[category]} />}
              title={item.text}
              subtitle={t('memory.savedOn', { date: formatDate(item.updatedAt, 'full') })}
              trailing={
                <IconButton
                  variant="textMuted"
                  icon={Trash}
                  accessibilityLabel={t('memory.deleteItem', { text: item.text })}
                  onPress={() => onDelete(item)}
                />
              }
              style={styles.row}
            />
          ))}
        </ListGroup>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  groups: { gap: spacing[20] },
  row: { paddingRight: spacing[4] },
});
