import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { createStyles } from './Panel.styles';

interface PanelProps extends ViewProps {
  /** The color behind the panel. */
  placement?: 'background' | 'surface';
}

/** A rounded card that draws a divider between its direct children. */
export function Panel({
  placement = 'background',
  style,
  children,
  ...viewProps
}: PanelProps) {
  const styles = useThemedStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      {...viewProps}
      style={[
        styles.panel,
        placement === 'surface' && styles.panelOnSurface,
        style,
      ]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
