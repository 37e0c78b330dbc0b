import { View } from 'react-native';

import { Text } from '..';
import { useStyles } from '../../theme';

const BULLET_PREFIX = '• ';

// RichText is unsuitable: a reply can quote the rider, whose text must not be read as markup.
function Paragraph({ text, emphasis, ...textProps }) {
  const index = emphasis ? text.indexOf(emphasis) : -1;

  return (
    <Text selectable {...textProps}>
      {index === -1 ? (
        text
      ) : (
        <>
          {text.slice(0, index)}
          <Text weight="bold">{emphasis}</Text>
          {text.slice(index + emphasis.length)}
        </>
      )}
    </Text>
  );
}

/** Lays out the Coach's plain `text` as paragraphs and list items, with `emphasis` in bold. */
export function CoachText({ text, emphasis, variant = 'bodyLarge' }) {
  const styles = useStyles(createStyles);

  const lines = text.split(/\n+/);

  return (
    <View style={styles.lines}>
      {lines.map((line, index) =>
        line.startsWith(BULLET_PREFIX) ? (
          <View key={index} style={styles.listItem}>
            <Text aria-hidden variant={variant} tone="brand">
              {BULLET_PREFIX}
            </Text>
            <Paragraph
              text={line.slice(BULLET_PREFIX.length)}
              emphasis={emphasis}
              variant={variant}
              style={styles.listItemText}
            />
          </View>
        ) : (
          <Paragraph key={index} text={line} emphasis={emphasis} variant={variant} />
        ),
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  lines: { gap: spacing[8] },
  listItem: { flexDirection: 'row', gap: spacing[4] },
  listItemText: { flex: 1 },
});
