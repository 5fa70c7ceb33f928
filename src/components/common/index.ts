export { type TextColor, AppText } from './AppText';
export { Avatar } from './Avatar';
export { type BadgeProps, Badge, CountBadge } from './Badge';
export { type ButtonProps, Button, ButtonRow } from './Button';
export { Card, Inset } from './Card';
export { Chip, ChipRow } from './Chip';
export { ConfirmSheet } from './ConfirmSheet';
export { DateBlock } from './DateBlock';
export {
  type EmptyStateProps,
  EmptyState,
  ErrorState,
  useNoResultsState,
} from './EmptyState';
export { type IconName, Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Column, Row, Divider } from './Layout';
export { type ListRowProps, ListRow, ListGroup } from './ListRow';
export { Logo } from './Logo';
export { MetaRow } from './MetaRow';
export { type DayMark, MonthCalendar } from './MonthCalendar';
export { Notice, ErrorNotice, WarningNotice } from './Notice';
export { PeriodStepper } from './PeriodStepper';
export { ProgressBar } from './ProgressBar';
export { QueryContent, QueryFallback } from './QueryContent';
export { QueryList } from './QueryList';
export { ScreenFrame, Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScrollContent } from './ScrollContent';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export { StaleNotice } from './StaleNotice';
export { type Stat, StatCards } from './StatCards';
export { TimeZoneNote } from './TimeZoneNote';
export { TopTabs } from './TopTabs';
export { Touchable } from './Touchable';
export { CalendarSheet } from './form/CalendarSheet';
export { DateField, DateRangeField } from './form/DateField';
export { DiscardGuard } from './form/DiscardGuard';
export { type FieldProps, Field, PickerField } from './form/Field';
export { FieldRow } from './form/FieldRow';
export { FormField } from './form/FormField';
export { FormScreen } from './form/FormScreen';
export { type Option, OptionSheet } from './form/OptionSheet';
export { SelectField, MultiSelectField } from './form/SelectField';
export { StepperField } from './form/StepperField';
export { SwitchRow } from './form/SwitchRow';
export { TextField, SearchField } from './form/TextField';
export { TimeField } from './form/TimeField';
export { type QueryState } from './queryState';
export { WeekdaysField } from './form/WeekdaysField';
export { toRecordOptions } from './form/recordOptions';
