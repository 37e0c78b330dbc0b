import { noop } from 'lodash-es';

import { PagedList } from '../../components';
import { listPageItems } from '../../data/pagination';
import { useStyles } from '../../theme';
import { MessageRow } from './MessageRow';
import { ThreadFooter } from './ThreadFooter';
import { buildThreadRows } from './threadRows';
import { UnsentMessage } from './UnsentMessage';
import { useScrollToNewestRow } from './useScrollToNewestRow';
import { Welcome } from './Welcome';

const RENDERED_VIEWPORT_COUNT = 7;

function renderRow({ item: { unsentItem, message, hasTimestamp } }) {
  return unsentItem ? (
    <UnsentMessage item={unsentItem} />
  ) : (
    <MessageRow message={message} hasTimestamp={hasTimestamp} />
  );
}

export function Thread({ query, unsentItems, onSend }) {
  const styles = useStyles(createStyles);

  const messages = listPageItems(query.data);
  const rows = buildThreadRows(messages, unsentItems);
  const listRef = useScrollToNewestRow(rows[0]?.id);

  if (rows.length === 0) {
    return <Welcome onSend={onSend} />;
  }
  return (
    <PagedList
      inverted
      ref={listRef}
      query={query}
      data={rows}
      renderItem={renderRow}
      onRefresh={null}
      onScrollToIndexFailed={noop}
      windowSize={RENDERED_VIEWPORT_COUNT}
      contentContainerStyle={styles.content}
      // An inverted list draws its header at the bottom.
      ListHeaderComponent={
        <ThreadFooter newestMessage={messages[0]} unsentItems={unsentItems} onSend={onSend} />
      }
    />
  );
}

const createStyles = ({ spacing }) => ({
  // In an inverted list, flex-end aligns a short thread to the top, and paddingTop is below it.
  content: { justifyContent: 'flex-end', gap: spacing[16], paddingTop: spacing[8] },
});
