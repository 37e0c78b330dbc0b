export { AvailabilityEditor } from './availability/AvailabilityEditor';

export { ActionButton } from './buttons/ActionButton';
export { ButtonRow } from './buttons/ButtonRow';
export { IconButton } from './buttons/IconButton';
export { LinkRow } from './buttons/LinkRow';
export { Touchable } from './buttons/Touchable';

export { Card } from './cards/Card';
export { HeroCard } from './cards/HeroCard';
export { LockedCard } from './cards/LockedCard';
export { PremiumCard } from './cards/PremiumCard';
export { TintedCard } from './cards/TintedCard';

export { ChartArea } from './charts/ChartArea';
export { ChartCanvas } from './charts/ChartCanvas';
export { computeGridValues, getScrubIndex } from './charts/chartGeometry';
export { ChartLabel } from './charts/ChartLabel';
export { ChartLine } from './charts/ChartLine';
export { GridLines } from './charts/GridLines';
export { IntervalChart } from './charts/IntervalChart';
export { computeSharedScale } from './charts/intervalLayout';
export { Sparkline } from './charts/Sparkline';
export { ThresholdLine } from './charts/ThresholdLine';
export { TimeInZoneBar } from './charts/TimeInZoneBar';
export { useSvgId } from './charts/useSvgId';
export { VerticalGradient } from './charts/VerticalGradient';

export { LoadingPlaceholder } from './feedback/LoadingPlaceholder';
export { PlaceholderScrollView } from './feedback/PlaceholderScrollView';
export {
  EmptyPlaceholder,
  ErrorPlaceholder,
  ScreenPlaceholder,
} from './feedback/ScreenPlaceholder';
export { Skeleton, SkeletonGroup } from './feedback/Skeleton';
export { StatusBanner } from './feedback/StatusBanner';
export { useToast } from './feedback/ToastProvider';
export { useResultToast } from './feedback/useResultToast';

export { Dot } from './icons/Dot';
export { Icon } from './icons/Icon';
export { IconTile } from './icons/IconTile';
export { Logo, Wordmark } from './icons/Logo';

export { Badge } from './indicators/Badge';
export { NumberBadge } from './indicators/NumberBadge';
export { ProgressBar } from './indicators/ProgressBar';
export { Stat, StatRow, ValueText } from './indicators/Stat';
export { StatusLabel } from './indicators/StatusLabel';
export { StepProgress } from './indicators/StepProgress';

export { Checkbox } from './inputs/Checkbox';
export { Chip } from './inputs/Chip';
export { ChipGroup } from './inputs/ChipGroup';
export { ChoiceCards } from './inputs/ChoiceCards';
export { DateField, TimeField } from './inputs/DateField';
export { Field } from './inputs/Field';
export { FormDateField, FormField, FormNumberField, FormTextField } from './inputs/FormField';
export { RpeSelector } from './inputs/RpeSelector';
export { SegmentedControl } from './inputs/SegmentedControl';
export { Stepper } from './inputs/Stepper';
export { Toggle } from './inputs/Toggle';

export { BottomTabBar } from './layout/BottomTabBar';
export { Divider } from './layout/Divider';
export { Glow } from './layout/Glow';
export { GradientFill } from './layout/GradientFill';
export { HeroScreen } from './layout/HeroScreen';
export { Screen } from './layout/Screen';
export { ScreenList } from './layout/ScreenList';
export { SectionHeader } from './layout/SectionHeader';
export { StackHeader } from './layout/StackHeader';
export { TabHeader } from './layout/TabHeader';
export {
  useHasShortLines,
  useIsNarrowScreen,
  useIsStackedLayout,
  useTextWidth,
} from './layout/breakpoints';
export { useMeasuredSize } from './layout/useMeasuredSize';

export { AnimatedRow } from './lists/AnimatedRow';
export { DatedRow } from './lists/DatedRow';
export { ListGroup } from './lists/ListGroup';
export { ListRow } from './lists/ListRow';
export { PagedList } from './lists/PagedList';
export { SwitchRow } from './lists/SwitchRow';

export { ConfirmSheet } from './sheets/ConfirmSheet';
export { DiscardChangesGuard } from './sheets/DiscardChangesGuard';
export { FormSheet } from './sheets/FormSheet';
export { MenuSheet } from './sheets/MenuSheet';
export { OverlayProvider } from './sheets/OverlayProvider';
export { Sheet } from './sheets/Sheet';

export { Introduction } from './text/Introduction';
export { Overline } from './text/Overline';
export { Headline, RichText } from './text/RichText';
export { DENSE_MAX_FONT_SCALE, Text } from './text/Text';

export { ErrorBoundary } from './ErrorBoundary';
export { OfflineBanner } from './OfflineBanner';
export { QueryContent } from './QueryContent';
export { SectionContent } from './SectionContent';
export { useFileDownload } from './useFileDownload';
export { useFilePicker } from './useFilePicker';
export { useOpenLink } from './useOpenLink';
