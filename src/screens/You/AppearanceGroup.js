import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListGroup, useResultToast } from '../../components';
import { zUnits } from '../../data/generated/schemas';
import { useThemePreference } from '../../data/preferences';
import { changeUnits, useRider } from '../../data/rider';
import { ChoiceRow } from './ChoiceRow';

const THEME_PREFERENCES = ['system', 'light', 'dark'];

export function AppearanceGroup() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const reportResult = useResultToast();
  const rider = useRider();
  const [themePreference, setThemePreference] = useThemePreference();

  return (
    <ListGroup title={t('you.appearance')}>
      <ChoiceRow
        icon={Ruler}
        overline={t('you.appearance')}
        translationKey="units"
        values={zUnits.options}
        value={rider.units}
        onChange={units => reportResult(dispatch(changeUnits(units)))}
      />
      <ChoiceRow
        icon={SunMoon}
        overline={t('you.appearance')}
        translationKey="theme"
        values={THEME_PREFERENCES}
        value={themePreference}
        onChange={setThemePreference}
      />
    </ListGroup>
  );
}
