import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import Mountain from 'lucide-react-native/icons/mountain';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge, Field, IconButton, ListGroup, ListRow } from '../../components';
import { useRoutePicker } from '../../components/route/useRoutePicker';
import { useRider } from '../../data/rider';

/** Chooses the GPX file of a new event. A club ride has none. */
export function RouteField({ control, file, onChange }) {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const isLocked = useRider().tier !== 'premium';
  const kind = useWatch({ control, name: 'kind' });
  const pickRoute = useRoutePicker();

  const handlePress = async () => {
    if (isLocked) {
      navigation.navigate('Paywall', { reason: 'route_strategy_locked' });
    } else {
      onChange(await pickRoute());
    }
  };

  if (kind === 'club') {
    return null;
  }
  return (
    <Field label={t('route.field.label')}>
      <ListGroup>
        {file ? (
          <ListRow
            icon={Mountain}
            title={file.name}
            subtitle={t('route.field.chosen')}
            trailing={
              <IconButton
                icon={X}
                accessibilityLabel={t('route.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon={FileUp}
            title={t('route.choose')}
            subtitle={t('route.field.hint')}
            trailing={isLocked && <Badge icon={Lock} label={t('common:premium.name')} />}
            hasChevron={!isLocked}
            onPress={handlePress}
          />
        )}
      </ListGroup>
    </Field>
  );
}
