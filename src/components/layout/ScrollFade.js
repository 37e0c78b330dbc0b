import { useStyles } from '../../theme';
import { GradientFill } from './GradientFill';

/** Inside a pinned footer, fades the content that scrolls under it into `color`. */
export function ScrollFade({ color }) {
  const styles = useStyles(createStyles);

  return <GradientFill color={color} topOpacity={0} style={styles.fade} />;
}

const createStyles = ({ spacing }) => ({
  fade: { top: -spacing[10], height: spacing[10] },
});
