import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { Row } from '../Layout';

/** Fields side by side, such as a start and an end. They stack when there is no room. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const flexBasis = 140 * useFontScale();
  return (
    <Row isWrapping align="flex-start">
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
              {child}
            </View>
          ),
      )}
    </Row>
  );
}
