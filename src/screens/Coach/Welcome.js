import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Headline, Icon, ListGroup, ListRow, Logo, Text } from '../../components';
import { useListSuggestionsQuery } from '../../data/coach';
import { useStyles } from '../../theme';
import { LanguageModelOffer } from './LanguageModelOffer';

export function Welcome({ onSend }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);
  const { data: suggestions } = useListSuggestionsQuery();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        <Logo size={40} />
        <Headline style={styles.title}>{t('welcome.title')}</Headline>
        <Text tone="muted">{t('welcome.message')}</Text>
      </View>
      {suggestions && (
        <ListGroup title={t('welcome.suggestions')}>
          {suggestions.items.map(text => (
            <ListRow
              key={text}
              title={text}
              hasChevron={false}
              trailing={<Icon icon={ArrowUpRight} size={18} tone="brand" />}
              onPress={() => onSend(text)}
              style={styles.suggestion}
            />
          ))}
        </ListGroup>
      )}
      <LanguageModelOffer />
    </ScrollView>
  );
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing[24], paddingBottom: spacing[8] },
  introduction: { gap: spacing[8] },
  title: { marginTop: spacing[8] },
  suggestion: { paddingVertical: spacing[2] },
});
