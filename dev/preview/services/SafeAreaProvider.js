import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getSafeAreaInsets } from '../simulatedPhone';

export function SafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const insets = getSafeAreaInsets({ width, height });

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {insets.top > 0 && (
        <div aria-hidden className="status-bar" style={{ height: insets.top }}>
          <Signal color="white" size={16} strokeWidth={3} />
          <Wifi color="white" size={17} strokeWidth={2.75} />
          <BatteryFull color="white" size={22} />
        </div>
      )}
      {insets.bottom > 0 && <div className="home-indicator" />}
    </SafeAreaFrameContext>
  );
}
