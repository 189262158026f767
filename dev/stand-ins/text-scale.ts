import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ScalableProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** The object that `forwardRef` returns. */
interface ForwardRefComponent {
  render(props: ScalableProps, ref: unknown): ReactNode;
}

function scaleProps(props: ScalableProps, textScale: number): ScalableProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates the phone's text size setting. react-native-web ignores `allowFontScaling` and
 * `maxFontSizeMultiplier` and always reports a `fontScale` of 1, so its components are wrapped.
 */
export function applyTextScale(textScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props, textScale), ref);
  }
  function setFontScale(): void {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
