import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, MenuSheet } from '../../components';

/**
 * A row that opens a menu of `values`. Under `translationKey` are the row's `title`, and a `label`
 * and `description` for each value.
 */
export function ChoiceRow({
  icon,
  overline,
  translationKey,
  values,
  disabledValues = [],
  value,
  onChange,
}) {
  const { t } = useTranslation('account', { keyPrefix: translationKey });
  const [isOpen, setIsOpen] = useState(false);

  const items = values.map(option => {
    const isDisabled = disabledValues.includes(option);
    return {
      label: t(`${option}.label`),
      description: isDisabled ? t(`${option}.requirement`) : t(`${option}.description`),
      isDisabled,
      isSelected: option === value,
      onPress: () => option !== value && onChange(option),
    };
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={t('title')}
        value={t(`${value}.label`)}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={overline}
        title={t('title')}
        items={items}
      />
    </>
  );
}
