import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Divider, Row } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  /** An Avatar, IconTile or DateBlock. */
  leading?: ReactNode;
  /** A badge or a value. It drops below the text when the row is narrow. */
  detail?: ReactNode;
  /** A control. A pressable row has a chevron or a selection mark unless this is given or null. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one choice of a list. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  isDisabled?: boolean;
  /** Removes the vertical padding, for the first line of a card. */
  isCompact?: boolean;
}

const selectionIcons = {
  radio: ['circle', 'check-circle'],
  checkbox: ['square', 'check-square'],
} as const;

export function ListRow({
  title,
  subtitle,
  leading,
  detail,
  trailing,
  onPress,
  selection,
  isDisabled,
  isCompact,
}: ListRowProps): ReactNode {
  const minTextWidth = 132 * useFontScale();
  const style = [styles.row, !isCompact && styles.padded];
  const content = (
    <>
      {leading}
      <Row isFlexible isWrapping style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <AppText
            variant="strong"
            color={isDisabled ? 'secondaryText' : 'text'}
          >
            {title}
          </AppText>
          {typeof subtitle === 'string'
            ? subtitle !== '' && (
                <AppText variant="small" color="secondaryText">
                  {subtitle}
                </AppText>
              )
            : subtitle}
        </View>
        {detail}
      </Row>
      {trailing === undefined && onPress && !isDisabled ? (
        <RowIndicator selection={selection} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

function RowIndicator({
  selection,
}: Pick<ListRowProps, 'selection'>): ReactNode {
  if (!selection) return <Icon name="chevron-right" />;
  const [unselectedIcon, selectedIcon] = selectionIcons[selection.role];
  return selection.isSelected ? (
    <Icon name={selectedIcon} size={22} color="link" />
  ) : (
    <Icon name={unselectedIcon} size={22} />
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  if (rows.length === 0) return null;
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44 },
  padded: { minHeight: 56, paddingVertical: 10 },
  body: { columnGap: 8, rowGap: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
  group: { gap: 0, paddingVertical: 2 },
});
