import { ScrollView, StyleSheet } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '../../src/ServicesContext';
import { DarkScope } from '../../src/theme';
import { AccountPanel } from './AccountPanel';
import { BillingPanel } from './BillingPanel';
import { ClockPanel } from './ClockPanel';
import { CoachPanel } from './CoachPanel';
import { ConnectionsPanel } from './ConnectionsPanel';
import { DevAppContext } from './DevAppContext';
import { PhonePanel } from './PhonePanel';
import { PlayerPanel } from './PlayerPanel';

export function DevControls({ devApp, onRestart, onRotate }) {
  return (
    <DevAppContext value={devApp}>
      <ServicesContext value={devApp.services}>
        <StoreProvider store={devApp.store}>
          <DarkScope>
            <ScrollView contentContainerStyle={styles.panels}>
              <AccountPanel />
              <ClockPanel />
              <PhonePanel onRestart={onRestart} onRotate={onRotate} />
              <PlayerPanel />
              <CoachPanel />
              <ConnectionsPanel />
              <BillingPanel />
            </ScrollView>
          </DarkScope>
        </StoreProvider>
      </ServicesContext>
    </DevAppContext>
  );
}

const styles = StyleSheet.create({ panels: { gap: 10 } });
