import { useState } from 'react';

import { useServices } from '../../src/ServicesContext';
import { ChoiceButtons, ChoiceRow, ControlButton, ControlRow, Panel } from './Panel';

const STORES = { 'App Store': 'app_store', 'Google Play': 'google_play' };
const OUTCOMES = { Grant: 'grant', Pend: 'pend', Cancel: 'cancel', Fail: 'fail' };
const STATE_LABELS = {
  active: 'Approve or renew',
  cancelled: 'Cancel',
  grace: 'Grace',
  on_hold: 'Hold',
  expired: 'Expire',
  refunded: 'Refund',
};

export function BillingPanel() {
  const { billing } = useServices();
  const [options, setOptions] = useState(billing.getOptions);

  function changeOptions(changes) {
    billing.setOptions(changes);
    setOptions(billing.getOptions());
  }

  return (
    <Panel title="Billing">
      <ControlRow label="Store">
        <ChoiceButtons
          options={STORES}
          value={options.store}
          onChange={store => changeOptions({ store })}
        />
        <ControlButton
          label="Unavailable"
          isSelected={!options.isAvailable}
          onPress={() => changeOptions({ isAvailable: !options.isAvailable })}
        />
      </ControlRow>
      <ChoiceRow
        label="Next purchase"
        options={OUTCOMES}
        value={options.outcome}
        onChange={outcome => changeOptions({ outcome })}
      />
      <ControlRow label="Last purchase">
        {Object.entries(STATE_LABELS).map(([state, label]) => (
          <ControlButton
            key={state}
            label={label}
            onPress={() => billing.changePurchaseState(state)}
          />
        ))}
      </ControlRow>
    </Panel>
  );
}
