import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { ListRow, useToast } from '../../components';
import { useSaveDownloadMutation } from '../../data/downloads';
import { useToday } from '../../data/useToday';

export function ExportRow() {
  const { t } = useTranslation('account');
  const today = useToday();
  const showToast = useToast();
  const [saveDownload, { isLoading }] = useSaveDownloadMutation();

  const handlePress = async () => {
    const { data, error } = await saveDownload({
      url: '/me/export',
      fileName: `leadout-${today}.zip`,
    });
    if (error) {
      showToast({ tone: 'error', message: error.message });
    } else if (data.isSaved) {
      showToast({ message: t('export.saved') });
    }
  };

  return (
    <ListRow
      icon={Download}
      title={t('export.row')}
      value={isLoading ? t('export.preparing') : undefined}
      hasChevron={false}
      isDisabled={isLoading}
      onPress={handlePress}
    />
  );
}
