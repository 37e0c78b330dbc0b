import Check from 'lucide-react-native/icons/check';

import { useStyles } from '../../theme';
import { Icon } from '../icons/Icon';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

/**
 * Each of `items` is `{label, description, icon, tone, isSelected, isDisabled, onPress}`.
 * Falsy items are skipped. Pressing an item closes the sheet.
 */
export function MenuSheet({ items, onClose, ...sheetProps }) {
  const styles = useStyles(createStyles);

  const handlePress = item => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {items.filter(Boolean).map(item => (
          <ListRow
            key={item.label}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            tone={item.tone}
            trailing={item.isSelected && <Icon icon={Check} tone="brand" />}
            hasChevron={false}
            isDisabled={item.isDisabled}
            onPress={() => handlePress(item)}
            style={styles.item}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const createStyles = ({ sizes }) => ({
  item: { minHeight: sizes.buttonHeight },
});
