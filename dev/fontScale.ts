import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import { create } from 'zustand';

// react-native-web has no system text size: it reports a `fontScale` of 1 and ignores the props that limit it.
const useFontScale = create<number>(() => 1);

function getScaledTextStyle(props: TextProps, fontScale: number): TextStyle {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = props;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

/** `component` is a `forwardRef` component, whose render function is wrapped. */
function addTextScaling(component: object): void {
  const { render } = component as { render: ForwardRefRenderFunction<unknown, TextProps> };
  const ScaledText: typeof render = (props, ref) => {
    const fontScale = useFontScale();
    if (fontScale === 1) return render(props, ref);
    return render({ ...props, style: [props.style, getScaledTextStyle(props, fontScale)] }, ref);
  };
  Object.assign(component, { render: ScaledText });
}

/** Stands in for the phone's text size setting. Call it before the first render. Returns the setter. */
export function installFontScaling(): (fontScale: number) => void {
  addTextScaling(Text);
  addTextScaling(TextInput);
  // Listeners run in order, so `useWindowDimensions` receives the amended value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = useFontScale.getState();
  });
  // The first read measures the window again without notifying listeners, which would reset `fontScale`.
  Dimensions.get('window');

  return (fontScale) => {
    useFontScale.setState(fontScale);
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
