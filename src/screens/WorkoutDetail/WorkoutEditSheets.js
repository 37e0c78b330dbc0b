import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { MenuSheet, useResultToast } from '../../components';
import { PlanChangeSheet } from '../../components/plan/changes/PlanChangeSheet';
import { PlanEditSheet } from '../../components/plan/changes/PlanEditSheet';
import { useProposal } from '../../components/plan/changes/useProposal';
import { planEdits } from '../../data/planEdits';
import { MoveForm } from './MoveForm';
import { canShorten, ShortenForm } from './ShortenForm';
import { SwapForm } from './SwapForm';

const FORMS = { move: MoveForm, shorten: ShortenForm, swap: SwapForm };

/** `openSheet` is 'menu', 'move', 'shorten', 'swap' or null. */
export function WorkoutEditSheets({ workout, openSheet, onOpenSheetChange }) {
  const { t } = useTranslation('plan');
  const reportResult = useResultToast();
  const skipProposal = useProposal();

  const closeSheet = () => onOpenSheetChange(null);
  const proposeSkip = () =>
    reportResult(skipProposal.proposeEdit(planEdits.skipWorkout(workout.id)));
  const buildItem = (name, icon, onPress = () => onOpenSheetChange(name)) => ({
    label: t(`edit.${name}.label`),
    description: t(`edit.${name}.description`),
    icon,
    onPress,
  });

  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        overline={workout.name}
        title={t('edit.title')}
        items={[
          buildItem('move', ArrowRight),
          canShorten(workout) && buildItem('shorten', Timer),
          buildItem('swap', Repeat),
          buildItem('skip', SkipForward, proposeSkip),
        ]}
      />
      {Object.entries(FORMS).map(([name, Form]) => (
        <PlanEditSheet
          key={name}
          isOpen={openSheet === name}
          onClose={closeSheet}
          overline={workout.name}
          title={t(`edit.${name}.title`)}
        >
          {proposal => <Form workout={workout} proposal={proposal} />}
        </PlanEditSheet>
      ))}
      <PlanChangeSheet {...skipProposal.sheetProps} />
    </>
  );
}
