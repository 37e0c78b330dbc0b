import { Toggle } from '../inputs/Toggle';
import { ListRow } from './ListRow';

export function SwitchRow({ icon, title, subtitle, value, onChange }) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={<Toggle accessibilityLabel={title} value={value} onChange={onChange} />}
    />
  );
}
