import { useMemo, type ReactElement } from 'react';
import { Linking, StyleSheet, Text as NativeText } from 'react-native';
import type { ColorName } from '../../theme';
import { ignoreError } from '../../utils/ignoreError';
import { Text } from '../ui';
import { splitAtLinks } from './links';

interface Props {
  text: string;
  color?: ColorName;
  variant?: 'body' | 'small';
}

export function MessageText({ text, color, variant }: Props): ReactElement {
  const segments = useMemo(() => splitAtLinks(text), [text]);

  return (
    <Text variant={variant} color={color}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <NativeText
            key={index}
            role="link"
            onPress={() => void Linking.openURL(url).catch(ignoreError)}
            style={styles.link}
          >
            {segmentText}
          </NativeText>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
