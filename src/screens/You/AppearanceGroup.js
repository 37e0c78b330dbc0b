import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components';
import { zUnits } from '../../data/generated/schemas';
import { useThemePreference } from '../../data/preferences';
import { ChoiceRow } from './ChoiceRow';
import { useRiderSettings } from './useRiderSettings';

const THEME_PREFERENCES = ['system', 'light', 'dark'];

export function AppearanceGroup() {
  const { t } = useTranslation('account');
  const [rider, saveSettings] = useRiderSettings();
  const [themePreference, setThemePreference] = useThemePreference();

  return (
    <ListGroup title={t('you.appearance')}>
      <ChoiceRow
        icon={Ruler}
        overline={t('you.appearance')}
        translationKey="units"
        values={zUnits.options}
        value={rider.units}
        onChange={units => saveSettings({ units })}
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
