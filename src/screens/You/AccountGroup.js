import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Gem from 'lucide-react-native/icons/gem';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow, Sheet } from '../../components';
import { DisclaimerList } from '../../components/account/DisclaimerList';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { useOutboxItems } from '../../data/outbox';
import { useRider } from '../../data/rider';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportRow } from './ExportRow';

export function AccountGroup() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { tier } = useRider();
  const unsentItems = useOutboxItems();
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListGroup title={t('you.account')}>
        <ListRow
          icon={Gem}
          title={t('you.subscription')}
          trailing={
            <Badge tone={tier === 'premium' ? 'brand' : 'muted'} label={t(`you.tiers.${tier}`)} />
          }
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon={Stethoscope}
          title={t('disclaimer.title')}
          onPress={() => setOpenSheet('disclaimer')}
        />
        <ListRow
          icon={CloudUpload}
          title={t('outbox.title')}
          value={t('outbox.itemCount', { count: unsentItems.length })}
          onPress={() => navigation.navigate('Outbox')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
        <ListRow
          icon={LogOut}
          title={t('signOut.confirm')}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('deleteAccount.row')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <Sheet
        isOpen={openSheet === 'disclaimer'}
        onClose={closeSheet}
        overline={t('disclaimer.overline')}
        title={t('disclaimer.title')}
      >
        <DisclaimerList />
      </Sheet>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
