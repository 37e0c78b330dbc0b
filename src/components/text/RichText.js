import { useIsNarrowScreen } from '../layout/breakpoints';
import { Text } from './Text';

const PROPS_BY_TAG = {
  accent: { tone: 'brand' },
  muted: { tone: 'muted' },
  strong: { tone: 'default', weight: 'bold' },
};
const SPAN_PATTERN = /<(accent|muted|strong)>([^]*?)<\/\1>/g;

function renderSpans(markup) {
  const nodes = [];
  let offset = 0;
  for (const match of markup.matchAll(SPAN_PATTERN)) {
    const [source, tag, text] = match;
    nodes.push(
      markup.slice(offset, match.index),
      <Text key={match.index} {...PROPS_BY_TAG[tag]}>
        {text}
      </Text>,
    );
    offset = match.index + source.length;
  }
  return [...nodes, markup.slice(offset)];
}

/** Renders a string whose phrases may be wrapped in <accent>, <muted> or <strong>. */
export function RichText({ children, ...textProps }) {
  return <Text {...textProps}>{renderSpans(children)}</Text>;
}

export function Headline(props) {
  const variant = useIsNarrowScreen() ? 'numericMedium' : 'title1';

  return <RichText role="heading" variant={variant} {...props} />;
}
