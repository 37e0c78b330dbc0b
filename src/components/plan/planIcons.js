import Bandage from 'lucide-react-native/icons/bandage';
import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

export const EVENT_ICONS = { race: Trophy, event: Flag, club: Users };

export const UNAVAILABLE_ICONS = { ill: Thermometer, injured: Bandage, away: Plane };
