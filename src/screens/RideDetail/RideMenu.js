import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuSheet, useResultToast } from '../../components';
import { getRideTitle } from '../../components/rides/rideText';
import { useUnlinkWorkoutMutation, useUpdateRideMutation } from '../../data/rides';
import { formatDate } from '../../format';
import { DeleteRideSheet } from './DeleteRideSheet';
import { LinkWorkoutSheet } from './LinkWorkoutSheet';
import { RenameRideSheet } from './RenameRideSheet';

export function RideMenu({ ride }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const reportResult = useResultToast();
  const [updateRide] = useUpdateRideMutation();
  const [unlinkWorkout] = useUnlinkWorkoutMutation();
  const [openSheet, setOpenSheet] = useState(null);

  const { id: rideId, isPowerExcluded, workoutName } = ride;
  const isManual = ride.source === 'manual';
  const hasMeasuredPower = ride.avgPower !== null && !ride.isPowerEstimated;
  const powerAction = isPowerExcluded ? 'includePower' : 'excludePower';

  const bindSheet = name => ({ isOpen: openSheet === name, onClose: () => setOpenSheet(null) });

  const items = [
    isManual
      ? {
          icon: PencilLine,
          label: t('menu.edit'),
          onPress: () => navigation.navigate('ManualRide', { rideId }),
        }
      : { icon: PencilLine, label: t('menu.rename'), onPress: () => setOpenSheet('rename') },
    workoutName
      ? {
          icon: Unlink,
          label: t('menu.unlink'),
          description: workoutName,
          onPress: () => reportResult(unlinkWorkout(rideId), t('link.unlinked', { workoutName })),
        }
      : { icon: Link, label: t('menu.link'), onPress: () => setOpenSheet('link') },
    hasMeasuredPower && {
      icon: isPowerExcluded ? Zap : ZapOff,
      label: t(`menu.${powerAction}.label`),
      description: t(`menu.${powerAction}.description`),
      onPress: () =>
        reportResult(
          updateRide({ rideId, isPowerExcluded: !isPowerExcluded }),
          t('bests.recalculated'),
        ),
    },
    { icon: Trash, tone: 'error', label: t('menu.delete'), onPress: () => setOpenSheet('delete') },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        {...bindSheet('menu')}
        overline={formatDate(ride.date)}
        title={getRideTitle(ride)}
        items={items}
      />
      <RenameRideSheet {...bindSheet('rename')} ride={ride} />
      <LinkWorkoutSheet {...bindSheet('link')} rideId={rideId} />
      <DeleteRideSheet {...bindSheet('delete')} rideId={rideId} />
    </>
  );
}
