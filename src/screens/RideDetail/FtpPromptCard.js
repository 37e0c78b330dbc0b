import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, RichText, TintedCard, useResultToast } from '../../components';
import { useUpdateRiderMutation } from '../../data/rider';
import { useDismissFtpPromptMutation } from '../../data/rides';
import { formatNumber } from '../../format';
import { useStyles } from '../../theme';
import { FTP_TEST_DURATION_S } from './effortLayout';

export function FtpPromptCard({ ride }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);
  const reportResult = useResultToast();
  const [updateRider, { isLoading: isUpdating }] = useUpdateRiderMutation();
  const [dismissPrompt, { isLoading: isDismissing }] = useDismissFtpPromptMutation();

  const { bestPowerW, suggestedFtpW, currentFtpW } = ride.ftpPrompt;
  const isAllTimeBest = ride.personalBests.some(best => best.durationS === FTP_TEST_DURATION_S);
  const context = currentFtpW === null ? 'first' : undefined;

  const handleUpdate = () =>
    reportResult(updateRider({ ftpW: suggestedFtpW }), t('ftp.updated', { suggestedFtpW }));

  return (
    <TintedCard
      tone="warning"
      icon={Trophy}
      overline={isAllTimeBest ? t('ftp.newBest') : t('ftp.recentBest')}
    >
      <RichText>{t('ftp.message', { context, bestPowerW, suggestedFtpW })}</RichText>
      <ButtonRow style={styles.actions}>
        <ActionButton
          variant="secondary"
          size="medium"
          label={t('ftp.keep', { context, ftp: formatNumber(currentFtpW) })}
          isLoading={isDismissing}
          isDisabled={isUpdating}
          onPress={() => reportResult(dismissPrompt(), t('ftp.kept'))}
        />
        <ActionButton
          size="medium"
          label={t('ftp.update', { context })}
          isLoading={isUpdating}
          isDisabled={isDismissing}
          onPress={handleUpdate}
        />
      </ButtonRow>
    </TintedCard>
  );
}

const createStyles = ({ spacing }) => ({
  actions: { marginTop: spacing[6] },
});
