import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../..';

export function AddRideSheet({ isOpen, onClose, onImport }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();

  const items = [
    { icon: FileUp, label: t('add.file'), description: t('add.fileHint'), onPress: onImport },
    {
      icon: PencilLine,
      label: t('add.manual'),
      description: t('add.manualHint'),
      onPress: () => navigation.navigate('ManualRide'),
    },
    {
      icon: Link,
      label: t('add.connect'),
      description: t('add.connectHint'),
      onPress: () => navigation.navigate('Connections'),
    },
  ];

  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      overline={t('list.title')}
      title={t('add.title')}
      items={items}
    />
  );
}
