import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { TimelineItem } from './timelineItems';
import { useMessageRetry } from './useMessageRetry';

interface Props {
  item: TimelineItem;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Provides the function that opens a message's menu. */
export const MessageMenuContext = createContext<(item: TimelineItem) => void>(() => {});

/** A long press opens the message's menu, and a press retries a failed message. */
export function MessagePressable({ item, style, children }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const openMenu = useContext(MessageMenuContext);
  const retryMessage = useMessageRetry();

  return (
    <Pressable
      onPress={item.deliveryState === 'failed' ? () => retryMessage(item) : undefined}
      onLongPress={() => openMenu(item)}
      accessibilityActions={[{ name: 'openMenu', label: t('menu.title') }]}
      onAccessibilityAction={() => openMenu(item)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
});
