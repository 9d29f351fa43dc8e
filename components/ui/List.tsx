import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text, type ContentColor } from './Text';

export function Divider({ className = '' }: { className?: string }) {
  return <View className={`h-px bg-border ${className}`} />;
}

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between px-1 pb-2">
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color="muted"
        className="shrink uppercase"
        style={{ letterSpacing: 0.4 }}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
  className?: string;
}

/** A card that puts a divider between its children. */
export function ListSection({ title, footer, children, className }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={className}>
      {title ? <SectionTitle title={title} /> : null}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-3.5" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="muted" className="px-1 pt-2">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ContentColor;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. In a row with `onPress` it must not be a control; use `action`. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's press target. */
  action?: ReactNode;
  onPress?(): void;
  destructive?: boolean;
  /** For a row that is one of several choices: whether it is the chosen one. */
  selected?: boolean;
  /** Drops the horizontal padding, for a parent that has its own. */
  flush?: boolean;
}

/** An address or file name is shortened in the middle instead of being split across lines. */
function getTruncationProps(text: string, maxLineCount: number) {
  return text.includes(' ')
    ? { numberOfLines: maxLineCount }
    : ({ numberOfLines: 1, ellipsizeMode: 'middle' } as const);
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'muted',
  icon,
  destructive = false,
  tone = destructive ? 'danger' : 'primary',
  leading,
  trailing,
  action,
  onPress,
  selected,
  flush = false,
}: ListRowProps) {
  const hasChevron = onPress !== undefined && !destructive && !action && selected === undefined;
  const contentClassName = 'min-h-16 flex-1 flex-row items-center gap-3 py-2.5';
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text
          weight="semibold"
          color={destructive ? 'danger' : 'ink'}
          {...getTruncationProps(title, 2)}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} {...getTruncationProps(subtitle, 3)}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name="checkmark" size={22} color="primary" />}
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  return (
    <View className={`flex-row items-center gap-2 ${flush ? '' : 'px-3.5'}`}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={subtitle || trailing ? undefined : title}
          aria-selected={selected}
          onPress={() => onPress()}
          className={`${contentClassName} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {action}
    </View>
  );
}
