import { StyleSheet, View } from 'react-native';

import { LIST_ROW_STYLE, spacing, WRAPPING_ROW_STYLE } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup. With `onPress` it is one control, which a screen reader
 * announces as `label` (by default the title, subtitle and value). With
 * `isInsideControl`, the enclosing control announces it instead.
 */
export function ListRow({
  icon,
  iconColor = 'primary',
  leading,
  title,
  titleColor = 'onSurface',
  titleLines,
  strong = false,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  value,
  trailing,
  onPress,
  chevron = Boolean(onPress),
  isInsideControl = false,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  style,
  ...touchableProps
}) {
  const isTextAnnounced = !onPress && !isInsideControl;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={iconColor} /> : leading}
      <View
        accessible={isTextAnnounced}
        aria-label={isTextAnnounced ? label : undefined}
        style={styles.texts}
      >
        <View style={styles.titles}>
          <Text
            variant={strong ? 'bodyStrong' : 'body'}
            color={titleColor}
            numberOfLines={titleLines}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="caption" color="onSurfaceVariant" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron ? <Icon name="chevron-right" size={18} /> : null}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      label={label}
      style={[styles.row, style]}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...LIST_ROW_STYLE, minHeight: 48 },
  texts: {
    flex: 1,
    ...WRAPPING_ROW_STYLE,
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
