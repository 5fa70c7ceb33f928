import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProblemText } from '@/hooks/useProblemText';
import { ApiError } from '@/services/api/errors';
import type { Warning } from '@/services/api/schema';
import { minTargetSize, radii, type ToneName, useTheme } from '@/theme';
import { AppText } from './AppText';
import { type IconName, LeadingIcon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  text: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  maxFontSizeMultiplier?: number;
}

const defaultIcons: Partial<Record<ToneName, IconName>> = {
  green: 'check-circle',
  amber: 'alert-triangle',
  red: 'alert-circle',
};

export function Notice({
  text,
  tone = 'blue',
  icon,
  action,
  maxFontSizeMultiplier,
}: NoticeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Row
      gap={10}
      align="flex-start"
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <LeadingIcon
        name={icon ?? defaultIcons[tone] ?? 'info'}
        size={18}
        color={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      />
      <Column gap={0} isFlexible>
        <AppText
          variant="small"
          color={tone}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {text}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

/** Shows the server's refusal of a write. Other failures already gave a toast. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { describeError } = useProblemText();
  const text = error instanceof ApiError ? describeError(error) : undefined;
  useAnnouncement(text);
  // It is often in a footer, which does not scroll and shares the screen with the keyboard.
  return (
    text !== undefined && (
      <Notice tone="red" text={text} maxFontSizeMultiplier={1.4} />
    )
  );
}

/** Shows an approver the consequences of a decision. */
export function WarningNotice({
  warnings = [],
}: {
  warnings?: Warning[];
}): ReactNode {
  const { describeWarning } = useProblemText();
  return (
    warnings.length > 0 && (
      <Notice tone="amber" text={warnings.map(describeWarning).join('\n')} />
    )
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: radii.control },
  action: {
    minHeight: minTargetSize,
    paddingVertical: 12,
    marginTop: -8,
    marginBottom: -12,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
