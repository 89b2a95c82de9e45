import { Dimensions } from 'react-native';
import { defineControl } from './device';

const textScale = defineControl('textScale', 'Text size (reloads)', ['1', '1.5', '2']);

/** Imitates the system text size, which react-native-web ignores. Call it once all styles exist. */
export function applyTextScale(): void {
  const fontScale = Number(textScale.getValue());
  textScale.subscribe(() => location.reload());
  Dimensions.get('window').fontScale = fontScale;

  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * fontScale}px`;
      }
    }
  }
}
