import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { ListRow, useFileDownload } from '../../components';
import { useToday } from '../../data/useToday';

export function ExportRow() {
  const { t } = useTranslation('account');
  const today = useToday();
  const { downloadFile, isLoading } = useFileDownload({
    url: '/me/export',
    fileName: `leadout-${today}.zip`,
    savedMessage: t('export.saved'),
  });

  return (
    <ListRow
      icon={Download}
      title={t('export.row')}
      value={isLoading ? t('export.preparing') : undefined}
      hasChevron={false}
      isDisabled={isLoading}
      onPress={downloadFile}
    />
  );
}
