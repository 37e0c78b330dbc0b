import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  EmptyPlaceholder,
  Overline,
  PagedList,
  PlaceholderScrollView,
  QueryContent,
  Screen,
  StackHeader,
  Text,
} from '../components';
import { ChangeStateBadge } from '../components/plan/changes/ChangeStateBadge';
import { PlanChangeSheet } from '../components/plan/changes/PlanChangeSheet';
import { listPageItems } from '../data/pagination';
import { useListPlanChangesInfiniteQuery } from '../data/planChanges';
import { formatDate, joinDetails } from '../format';
import { useStyles } from '../theme';

const ICONS_BY_ORIGIN = {
  repair: Wrench,
  coach: MessageCircle,
  auto: Zap,
  event: Flag,
  voice: Phone,
  rider: Pencil,
};

function ChangeCard({ change, onPress }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  const isInEffect = change.state === 'applied' || change.state === 'proposed';

  return (
    <Card variant={isInEffect ? 'filled' : 'outlined'} onPress={onPress} style={styles.card}>
      <View style={styles.topRow}>
        <Overline icon={ICONS_BY_ORIGIN[change.origin]} style={styles.origin}>
          {t(`origins.${change.origin}`)}
        </Overline>
        <ChangeStateBadge state={change.state} />
      </View>
      <Text variant="headline" tone={isInEffect ? 'default' : 'muted'}>
        {change.title}
      </Text>
      <Text variant="caption" tone="muted">
        {joinDetails([formatDate(change.createdAt, 'dateTime'), change.cause])}
      </Text>
    </Card>
  );
}

export function PlanHistoryScreen() {
  const { t } = useTranslation('planChanges');
  const query = useListPlanChangesInfiniteQuery();
  const [openChange, setOpenChange] = useState(null);

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('history.title')} />}>
      <QueryContent
        query={query}
        errorTitle={t('history.errorTitle')}
        renderPlaceholder={placeholder => (
          <PlaceholderScrollView>{placeholder}</PlaceholderScrollView>
        )}
      >
        {data => (
          <PagedList
            query={query}
            data={listPageItems(data)}
            renderItem={({ item }) => (
              <ChangeCard change={item} onPress={() => setOpenChange(item)} />
            )}
            nextPageLabel={t('history.loadMore')}
            ListEmptyComponent={
              <EmptyPlaceholder
                icon={Undo2}
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
      <PlanChangeSheet change={openChange} onClose={() => setOpenChange(null)} />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[2], paddingVertical: spacing[12] },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  origin: { flex: 1 },
});
