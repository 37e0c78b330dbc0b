import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../..';
import { useStyles } from '../../../theme';

/** Proposes `edit`, or the optional `removal`, which is `{label, edit}`. */
export function ProposalButtons({ proposal, edit, removal, isDisabled }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  const getButtonProps = buttonEdit => ({
    isLoading: proposal.isProposing(buttonEdit),
    onPress: () => proposal.proposeEdit(buttonEdit),
  });

  return (
    <View style={styles.buttons}>
      <ActionButton label={t('actions.review')} isDisabled={isDisabled} {...getButtonProps(edit)} />
      {removal && (
        <ActionButton variant="textMuted" label={removal.label} {...getButtonProps(removal.edit)} />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  buttons: { gap: spacing[8] },
});
