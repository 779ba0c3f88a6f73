import { Fragment, type ReactElement } from 'react';
import type { SearchMatch } from '../../api/generated';
import { createThemedStyles, type TextVariant } from '../../theme';
import { Text } from '../ui';

interface Props {
  match: SearchMatch;
  variant: TextVariant;
}

/** The excerpt of a search match, as the children of a `Text` of the same `variant`. */
export function HighlightedText({ match: { excerpt, highlights }, variant }: Props): ReactElement {
  const styles = useStyles();

  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {excerpt.slice(highlights[index - 1]?.end, start)}
          <Text variant={variant} weight="semibold" color="primary" style={styles.highlight}>
            {excerpt.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {excerpt.slice(highlights.at(-1)?.end)}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.primarySubtle },
}));
