import { useState } from 'react';

import { useServices } from '../../src/ServicesContext';
import { ControlButton, ControlRow, Panel } from './parts';

const STORE_LABELS = { app_store: 'App Store', google_play: 'Google Play' };
const OUTCOME_LABELS = { grant: 'Grant', pend: 'Pend', cancel: 'Cancel', fail: 'Fail' };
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

  function renderChoices(optionName, labels) {
    return Object.entries(labels).map(([value, label]) => (
      <ControlButton
        key={value}
        label={label}
        isSelected={value === options[optionName]}
        onPress={() => changeOptions({ [optionName]: value })}
      />
    ));
  }

  return (
    <Panel title="Billing">
      <ControlRow label="Store">
        {renderChoices('store', STORE_LABELS)}
        <ControlButton
          label="Unavailable"
          isSelected={!options.isAvailable}
          onPress={() => changeOptions({ isAvailable: !options.isAvailable })}
        />
      </ControlRow>
      <ControlRow label="Next purchase">{renderChoices('outcome', OUTCOME_LABELS)}</ControlRow>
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
