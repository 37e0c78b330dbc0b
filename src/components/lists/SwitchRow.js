import { Toggle } from '../inputs/Toggle';
import { ListRow } from './ListRow';

export function SwitchRow({ icon, title, subtitle, value, onChange, isDisabled }) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      isDisabled={isDisabled}
      trailing={
        <Toggle
          accessibilityLabel={title}
          value={value}
          onChange={onChange}
          isDisabled={isDisabled}
        />
      }
    />
  );
}
