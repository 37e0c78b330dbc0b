import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder, OfflineBanner, QueryContent, Screen, StackHeader } from '../components';
import { useListMemoriesQuery } from '../data/coach';
import { DeleteMemorySheet } from './Memory/DeleteMemorySheet';
import { LanguageModelGroup } from './Memory/LanguageModelGroup';
import { MemoryGroups } from './Memory/MemoryGroups';

export function MemoryScreen() {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const memoriesQuery = useListMemoriesQuery();
  const [itemToDelete, setItemToDelete] = useState(null);

  return (
    <Screen header={<StackHeader title={t('memory.title')} />} onRefresh={memoriesQuery.refetch}>
      {memoriesQuery.data && <OfflineBanner message={t('memory.offline')} />}
      <QueryContent query={memoriesQuery} errorTitle={t('memory.errorTitle')}>
        {({ items }) =>
          items.length > 0 ? (
            <MemoryGroups items={items} onDelete={setItemToDelete} />
          ) : (
            <EmptyPlaceholder
              icon={NotebookText}
              title={t('memory.emptyTitle')}
              message={t('memory.emptyMessage')}
              actionLabel={t('composer.label')}
              onActionPress={() => navigation.popTo('Tabs', { screen: 'Coach' })}
            />
          )
        }
      </QueryContent>
      <LanguageModelGroup />
      <DeleteMemorySheet item={itemToDelete} onClose={() => setItemToDelete(null)} />
    </Screen>
  );
}
