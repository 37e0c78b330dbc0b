import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, Screen, StackHeader, Text, TintedCard } from '..';
import { useStyles } from '../../theme';

/** A screen that shows the document at the key `name` of the `legal` namespace. */
export function LegalDocument({ name }) {
  const { t } = useTranslation('legal');
  const styles = useStyles(createStyles);

  const { title, headline, summary, sections } = t(name, { returnObjects: true });

  return (
    <Screen header={<StackHeader title={title} />}>
      <Headline>{headline}</Headline>
      <TintedCard overline={t('summaryTitle')}>
        <Text>{summary}</Text>
      </TintedCard>
      {sections.map(section => (
        <View key={section.title} style={styles.section}>
          <Text role="heading" variant="title2">
            {section.title}
          </Text>
          {section.paragraphs.map(paragraph => (
            <Text key={paragraph} variant="bodyLarge" tone="muted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing[8], marginTop: spacing[8] },
});
